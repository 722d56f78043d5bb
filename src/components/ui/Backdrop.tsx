import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from './Touchable';

/** The area around a panel, where a tap closes it. Screen readers use the escape gesture. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const inert = { role: 'none', accessible: false, tabIndex: -1 } as const;
  return <Touchable {...inert} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
