import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';

interface PayStepCardProps {
  heading: ReactNode;
  /** The buttons that answer it. */
  children: ReactNode;
}

/** A question of a PayStepList. On a phone in landscape it is one row, so that the next one shows. */
export function PayStepCard({ heading, children }: PayStepCardProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const partStyle = isPhoneLandscape && styles.fill;
  return (
    <Card style={[styles.card, isPhoneLandscape && styles.row]}>
      <View style={partStyle}>{heading}</View>
      <View style={partStyle}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  fill: { flex: 1 },
});
