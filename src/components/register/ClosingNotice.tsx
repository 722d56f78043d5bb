import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import {
  selectClosingResult,
  selectUnprintedReport,
  unprintedReportChanged,
} from '../../store/slices/closingSlice';
import type { PrintOutcome } from '../../store/slices/printerSlice';
import { printClosingReport } from '../../store/thunks/printThunks';
import { spacing } from '../../theme';
import { SUCCESS } from '../../utils/result';
import { LinkButton } from '../ui/LinkButton';
import { Notice } from '../ui/Notice';

/** One line each, so that the PIN keypad still fits under the notice on a small phone. */
const PRINTER_REMEDIES: Partial<Record<PrintOutcome['printerStatus'], string>> = {
  paper_out: 'Load paper.',
  cover_open: 'Close the cover.',
};

const RESULT_NOTICES = {
  closed: { tone: 'success', title: 'Register closed' },
  report_missing: {
    tone: 'warning',
    title: 'Register closed',
    message: 'The shift report did not arrive, so it was not printed.',
  },
} as const;

/** How the last closing ended, with a way to print its report if the printer failed. */
export function ClosingNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const result = useAppSelector(selectClosingResult);
  const unprinted = useAppSelector(selectUnprintedReport);
  const printing = useAsyncAction(async (report: ShiftReport) => {
    await dispatch(printClosingReport(report));
    return SUCCESS;
  });

  if (unprinted === null) {
    return result && <Notice {...RESULT_NOTICES[result]} />;
  }
  return (
    <Notice
      tone="warning"
      icon={Printer}
      title="Shift report not printed"
      message={`Register closed. ${PRINTER_REMEDIES[unprinted.printerStatus] ?? 'Check the printer.'}`}
    >
      <View style={styles.actions}>
        <LinkButton
          label="Dismiss"
          color="warning"
          disabled={printing.isBusy}
          onPress={() => dispatch(unprintedReportChanged(null))}
        />
        <LinkButton
          label={printing.isBusy ? 'Printing…' : 'Print again'}
          weight="semibold"
          disabled={printing.isBusy}
          onPress={() => printing.runAction(unprinted.report)}
        />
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
