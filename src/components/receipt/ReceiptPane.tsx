import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Receipt } from '../../domain/receipt/receipt';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { ReceiptView } from './ReceiptView';

/** A receipt or a refund slip in the side pane of its outcome. */
export function ReceiptPane({ receipt }: { receipt: Receipt }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <ReceiptView receipt={receipt} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  pane: { flex: 1, backgroundColor: colors.background },
}));
