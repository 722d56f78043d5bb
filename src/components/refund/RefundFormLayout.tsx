import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { getPaidOutAmount } from '../../domain/refund/calculateRefund';
import type { RefundDraft } from '../../domain/refund/refundDraft';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMoney } from '../../hooks/app/useMoney';
import type { RefundForm } from '../../hooks/refund/useRefundForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { sizes, spacing } from '../../theme';
import { useExcessCashWarning } from '../cashDrawer/useExcessCashWarning';
import { StatusBanner } from '../status/StatusBanner';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Footer } from '../ui/Footer';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { RefundAmountRows } from './RefundAmountRows';
import { RefundOptions } from './RefundOptions';

const SIDE_COLUMN_WIDTH = '42%';

interface RefundFormLayoutProps {
  title: string;
  headerAction?: ReactNode;
  form: RefundForm;
  draft: RefundDraft;
  /** What is refunded. */
  children: ReactNode;
}

/** A refund before it is sent. In landscape, its amounts move beside the items. */
export function RefundFormLayout({
  title,
  headerAction,
  form,
  draft,
  children,
}: RefundFormLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const money = useMoney();
  const { isPhoneLandscape, isTwoPane } = useLayout();
  const isOffline = useAppSelector(selectIsOffline);
  const scrollRef = useRef<ScrollView>(null);
  const { content } = draft;
  const isSideBySide = isPhoneLandscape || isTwoPane;
  const excessCashWarning = useExcessCashWarning();
  const options = <RefundOptions form={form} hasSale={draft.source.type === 'sale'} />;

  useEffect(() => {
    if (form.isReasonMissing) {
      scrollRef.current?.scrollToEnd();
    }
  }, [form.isReasonMissing]);

  return (
    <Screen
      layout="full"
      header={
        <Header
          title={title}
          onBack={navigation.goBack}
          isBackDisabled={form.isBusy}
          trailing={headerAction}
        />
      }
      banner={<StatusBanner offlineMessage="A refund needs the store server." />}
      contentStyle={isSideBySide && styles.columns}
    >
      <View style={[styles.fill, form.isBusy && styles.inert]}>
        <ScrollArea scrollRef={scrollRef}>
          {children}
          {!isTwoPane && options}
        </ScrollArea>
      </View>
      <View style={[isSideBySide && styles.sideColumn, isPhoneLandscape && styles.white]}>
        {isTwoPane && <ScrollArea>{options}</ScrollArea>}
        <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>
          <View style={styles.amounts}>
            <RefundAmountRows content={content} />
          </View>
          <ErrorText
            message={form.isReasonMissing ? 'Choose a reason.' : form.failure?.message}
            align="center"
          />
          <Button
            label="Refund"
            amount={money.format(getPaidOutAmount(content))}
            disabled={isOffline || content.lines.length + content.fees.length === 0}
            busy={form.isBusy}
            onPress={() => form.submitDraft(draft, excessCashWarning.confirmPayout)}
          />
        </Footer>
      </View>
      {excessCashWarning.dialog}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  sideColumn: {
    justifyContent: 'flex-end',
    width: SIDE_COLUMN_WIDTH,
    maxWidth: sizes.sidePaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  white: { backgroundColor: colors.surface },
  amounts: { gap: spacing.xs },
}));
