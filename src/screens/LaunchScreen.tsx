import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { Logo } from '../components/ui/Logo';
import { createStyleHook } from '../hooks/ui/useTheme';

/** Matches the native launch screens. */
const LOGO_SIZE = 96;

export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Starting Tillway" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.launchBackground,
  },
}));
