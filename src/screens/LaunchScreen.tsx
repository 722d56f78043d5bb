import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Logo } from '../components/ui/Logo';
import { colors } from '../theme';

/** Matches the native launch screens. */
const LOGO_SIZE = 96;

export function LaunchScreen(): ReactElement {
  return (
    <View role="progressbar" aria-label="Starting Tillway" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
});
