import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconTile } from './IconTile';

type CardHeadingProps = PropsWithChildren<Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'>>;

/** An icon beside the lines of text that start a card, as one accessible element. */
export function CardHeading({ children, ...tileProps }: CardHeadingProps): ReactElement {
  return (
    <View accessible style={styles.heading}>
      <IconTile {...tileProps} />
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
