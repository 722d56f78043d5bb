import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 3;

export function HeldOrdersSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading held orders" style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.heading}>
            <Skeleton width="35%" height={20} />
            <Skeleton width={56} height={20} />
          </View>
          <Skeleton width="75%" height={14} />
          <Skeleton width="50%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
