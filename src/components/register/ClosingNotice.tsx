import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectClosingResult, selectIsReportPrinting } from '../../store/slices/closingSlice';
import { selectUnprintedReports } from '../../store/slices/registerSlice';
import { Notice } from '../ui/Notice';
import { UnprintedReportNotice } from './UnprintedReportNotice';
import { UnusedCountNotice } from './UnusedCountNotice';

/** How the last closing ended: an unused count first, then a report that is still to be printed. */
export function ClosingNotice(): ReactElement | null {
  const result = useAppSelector(selectClosingResult);
  const reports = useAppSelector(selectUnprintedReports);
  const isReportPrinting = useAppSelector(selectIsReportPrinting);
  const [newest] = reports;

  if (result !== null && result.recordedCash !== result.enteredCash) {
    return <UnusedCountNotice {...result} />;
  }
  if (newest && !isReportPrinting) {
    return <UnprintedReportNotice newest={newest} reportCount={reports.length} />;
  }
  return result && <Notice tone="success" title="Register closed" />;
}
