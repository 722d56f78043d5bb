import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { selectPrinterState, type PrinterState } from '../../store/selectors/printerSelectors';
import { selectCashier } from '../../store/slices/authSlice';
import { closingReportRemoved, type ClosingReport } from '../../store/slices/registerSlice';
import { printClosingReport } from '../../store/thunks/register/closingReportThunks';
import { spacing } from '../../theme';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { formatDeliveryTitle } from '../status/printFailureText';
import { LinkButton } from '../ui/LinkButton';
import { Notice } from '../ui/Notice';
import { useToastAction } from '../ui/useToastAction';

/** Short, so that the PIN keypad still fits under the notice on a small phone. */
const PRINTER_REMEDIES: Partial<Record<PrinterState, string>> = {
  paper_out: 'Load paper.',
  cover_open: 'Close the cover.',
  unreachable: 'Check the printer.',
};

interface UnprintedReportNoticeProps {
  newest: ClosingReport;
  reportCount: number;
}

/** Offers the newest closing report that is neither printed nor dismissed. */
export function UnprintedReportNotice({
  newest,
  reportCount,
}: UnprintedReportNoticeProps): ReactElement {
  const locale = useLocale();
  const dispatch = useAppDispatch();

  const printerRemedy = PRINTER_REMEDIES[useAppSelector(selectPrinterState)] ?? '';
  const isSignedIn = useAppSelector(state => selectCashier(state) !== null);

  const printing = useToastAction(() => dispatch(printClosingReport(newest)));

  const canPrint = isSignedIn || newest.report !== null;
  const remedy = canPrint ? printerRemedy : 'Sign in to print it.';
  const subject = reportCount > 1 ? `${reportCount} shift reports` : 'Shift report';
  const delivery = newest.mayHavePrinted ? 'unconfirmed' : 'not_sent';
  return (
    <Notice
      tone="warning"
      icon={Printer}
      title={printing.isBusy ? subject : formatDeliveryTitle(subject, delivery)}
      message={`Opened ${formatInlineDayAndTime(newest.openedAt, locale)}. ${remedy}`.trim()}
    >
      <View style={styles.actions}>
        <LinkButton
          label="Dismiss"
          color="warning"
          disabled={printing.isBusy}
          onPress={() => dispatch(closingReportRemoved(newest))}
        />
        {canPrint && (
          <LinkButton
            label={printing.isBusy ? 'Printing…' : 'Print again'}
            weight="semibold"
            disabled={printing.isBusy}
            onPress={printing.runAction}
          />
        )}
      </View>
    </Notice>
  );
}

// The links' touch targets extend into the notice's own gap and padding.
const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    marginVertical: -spacing.md,
  },
});
