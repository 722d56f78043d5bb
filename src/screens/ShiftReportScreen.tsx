import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetShiftReportQuery } from '../api/registerSessionsApi';
import { PrintButton } from '../components/receipt/PrintButton';
import { ShiftDashboard, ShiftDashboardSkeleton } from '../components/shiftReport/ShiftDashboard';
import { RequestErrorState } from '../components/status/RequestErrorState';
import { StatusScreen } from '../components/status/StatusScreen';
import { Footer } from '../components/ui/Footer';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useLocale } from '../hooks/app/useLocale';
import type { ScreenProps } from '../navigation/types';
import { selectRegisterSession } from '../store/slices/registerSlice';
import { printShiftReport } from '../store/thunks/printThunks';
import { formatDayAndTime } from '../utils/formatTime';

export function ShiftReportScreen({ route }: ScreenProps<'ShiftReport'>): ReactElement {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => selectRegisterSession(state)?.id);
  const query = useGetShiftReportQuery(
    id ? { id, approvalId: route.params.approvalId } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const { data, error } = query;
  // Figures that could not be refreshed are hidden, so that stale ones are never printed.
  const report = error ? undefined : data;

  return (
    <StatusScreen
      layout="full"
      title="Shift report"
      subtitle={report && `As of ${formatDayAndTime(report.generatedAt, locale)}`}
    >
      {error && (
        <ScrollArea>
          <RequestErrorState subject="The report" query={query} />
        </ScrollArea>
      )}
      {!error && !report && <ShiftDashboardSkeleton />}
      {report && (
        <>
          <ShiftDashboard report={report} />
          <Footer>
            <PrintButton
              label="Print report"
              subject="Report"
              onPrint={() => dispatch(printShiftReport(report))}
            />
          </Footer>
        </>
      )}
    </StatusScreen>
  );
}
