import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The area around a panel, where a tap closes it. Screen readers use the escape gesture. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const inert = { accessible: false, focusable: false, tabIndex: -1 } as const;
  return <Pressable {...inert} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
