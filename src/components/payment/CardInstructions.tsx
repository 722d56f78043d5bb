import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Cents } from '../../domain/money/money';
import { useMoney } from '../../hooks/app/useMoney';
import { EmptyState } from '../ui/EmptyState';
import { TENDER_METHODS } from './tenderMethods';

export function CardInstructions({ amount }: { amount: Cents }): ReactElement {
  return (
    <EmptyState
      icon={TENDER_METHODS.card.icon}
      title={`Charge ${useMoney().format(amount)} on the terminal`}
      message="Confirm here once it is approved."
      style={styles.instructions}
    />
  );
}

const styles = StyleSheet.create({ instructions: { paddingHorizontal: 0, paddingBottom: 0 } });
