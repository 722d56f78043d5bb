import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Cents } from '../../domain/money/money';
import type { Receipt } from '../../domain/receipt/receipt';
import { useMoney } from '../../hooks/app/useMoney';
import { useRightEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { ReceiptSkeleton } from '../receipt/ReceiptSkeleton';
import { ReceiptView } from '../receipt/ReceiptView';
import { RequestErrorState } from '../status/RequestErrorState';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Footer } from '../ui/Footer';
import { ScrollArea } from '../ui/ScrollArea';

const SIDE_PANE_WIDTH = '42%';

interface DocumentPaneProps {
  document: Receipt;
  total: Cents;
  /** The actions. */
  children: ReactNode;
}

/** A receipt or a refund slip. It fills a column, and ends in its own Footer. */
export function DocumentPane({ document, total, children }: DocumentPaneProps): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const rightEdgeStyle = useRightEdgeStyle();
  const { isPhoneLandscape } = useLayout();

  return (
    <View style={[styles.fill, isPhoneLandscape && styles.row]}>
      <View style={styles.fill}>
        <ReceiptView receipt={document} />
      </View>
      <View style={isPhoneLandscape && [styles.sidePane, rightEdgeStyle]}>
        {isPhoneLandscape && (
          <AmountDisplay
            label="Total"
            amount={money.format(total)}
            color="accentText"
            style={styles.total}
          />
        )}
        <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>{children}</Footer>
      </View>
    </View>
  );
}

/** Stands in for a `DocumentPane` whose query is loading or has failed. */
export function DocumentPlaceholder(props: ComponentProps<typeof RequestErrorState>): ReactElement {
  const styles = useStyles();
  const { isPhoneLandscape } = useLayout();
  return props.query.error ? (
    <ScrollArea>
      <RequestErrorState {...props} />
    </ScrollArea>
  ) : (
    <View style={[styles.fill, isPhoneLandscape && styles.besideSidePane]}>
      <ReceiptSkeleton />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePane: {
    width: SIDE_PANE_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  besideSidePane: { marginRight: SIDE_PANE_WIDTH },
  total: { flex: 1, justifyContent: 'center', marginHorizontal: spacing.lg },
}));
