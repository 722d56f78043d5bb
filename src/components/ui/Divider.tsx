import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  return <View style={[styles.divider, isVertical ? styles.vertical : styles.horizontal]} />;
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
});
