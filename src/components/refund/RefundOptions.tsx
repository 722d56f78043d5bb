import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  RETURN_REASONS,
  SALE_REFUND_REASONS,
  type RefundForm,
} from '../../hooks/refund/useRefundForm';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ToggleRow } from '../ui/ToggleRow';

interface RefundOptionsProps {
  form: RefundForm;
  hasSale: boolean;
}

/** The reason, and whether the goods go back in stock. */
export function RefundOptions({ form, hasSale }: RefundOptionsProps): ReactElement {
  return (
    <>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {(hasSale ? SALE_REFUND_REASONS : RETURN_REASONS).map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === form.reason}
            onPress={() => form.changeReason(reason)}
          />
        ))}
      </View>
      <Card variant="list">
        <ToggleRow
          title="Put back in stock"
          value={form.isRestocked}
          onValueChange={form.changeRestocked}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
