import { getResult } from '../../../api/apiError';
import { UNCACHED } from '../../../api/baseApi';
import { registerSessionsApi } from '../../../api/registerSessionsApi';
import { isDelivered } from '../../../domain/receipt/delivery';
import type { RegisterSession } from '../../../domain/register/registerSession';
import type { ShiftReport } from '../../../domain/register/shiftReport';
import { createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectHasPrinter } from '../../selectors/printerSelectors';
import { selectHasFeature } from '../../slices/catalogSlice';
import { reportPrintingChanged } from '../../slices/closingSlice';
import {
  closingReportPrintChanged,
  closingReportRemoved,
  closingReportSaved,
  type ClosingReport,
} from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { printShiftReport } from '../printing/printThunks';

/** Records that the report of `session` is due once it closes, if there is a report and a printer. */
export function requestClosingReport(session: RegisterSession): AppThunk<ClosingReport | null> {
  return (dispatch, getState) => {
    if (!selectHasFeature(getState(), 'shift_report') || !selectHasPrinter(getState())) {
      return null;
    }
    const requested = { registerSessionId: session.id, openedAt: session.openedAt, report: null };
    dispatch(closingReportSaved(requested));
    return requested;
  };
}

/** Resolves with the stored report, or else fetches and stores it. */
export function fetchClosingReport(
  closingReport: ClosingReport,
): AppThunk<Promise<Result<ShiftReport>>> {
  return async dispatch => {
    if (closingReport.report !== null) {
      return createSuccess(closingReport.report);
    }
    const { getShiftReport } = registerSessionsApi.endpoints;
    const id = closingReport.registerSessionId;
    const result = await getResult(dispatch(getShiftReport.initiate({ id }, UNCACHED)));
    if (result.ok) {
      dispatch(closingReportSaved({ ...closingReport, report: result.value }));
    }
    return result;
  };
}

/** Fetches the report if need be, and forgets it once it has printed. */
export function printClosingReport(closingReport: ClosingReport): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { persistence }) => {
    const report = await dispatch(fetchClosingReport(closingReport));
    if (!report.ok) {
      return report;
    }
    const { registerSessionId, mayHavePrinted } = closingReport;
    dispatch(closingReportPrintChanged({ registerSessionId, mayHavePrinted: true }));
    // A failed write does not stop the job: a repeated report does no harm.
    await persistence.save();
    const { document } = await dispatch(printShiftReport(report.value));
    if (isDelivered(document)) {
      dispatch(closingReportRemoved(closingReport));
    } else if (document === 'not_sent') {
      dispatch(closingReportPrintChanged({ registerSessionId, mayHavePrinted }));
    }
    return SUCCESS;
  };
}

export function printAfterClosing(closingReport: ClosingReport): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(reportPrintingChanged(true));
    await dispatch(printClosingReport(closingReport));
    dispatch(reportPrintingChanged(false));
  };
}
