import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildReceipt } from '../../domain/receipt';
import type { Sale } from '../../domain/sale';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectReceiptProfile } from '../../store/selectors/storeSelectors';
import { colors } from '../../theme';
import { ReceiptView } from '../receipt/ReceiptView';

export function SaleReceiptPane({ sale }: { sale: Sale }): ReactElement {
  const storeProfile = useAppSelector(selectReceiptProfile);
  const receipt = useMemo(
    () => buildReceipt({ sale, storeProfile, isCopy: false }),
    [sale, storeProfile],
  );
  return (
    <View style={styles.pane}>
      <ReceiptView receipt={receipt} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.neutralSurface },
});
