import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetShiftReportQuery } from '../api/registerSessionsApi';
import { PrintButton } from '../components/receipt/PrintButton';
import { ShiftDashboard, ShiftDashboardSkeleton } from '../components/shiftReport/ShiftDashboard';
import { RequestErrorState } from '../components/status/RequestErrorState';
import { StatusBadges } from '../components/status/StatusBadges';
import { StatusBanner } from '../components/status/StatusBanner';
import { Footer } from '../components/ui/Footer';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import type { ScreenProps } from '../navigation/types';
import { selectRegisterSession } from '../store/slices/registerSlice';
import { printShiftReport } from '../store/thunks/printThunks';
import { formatDayAndTime } from '../utils/formatTime';

export function ShiftReportScreen({ navigation, route }: ScreenProps<'ShiftReport'>): ReactElement {
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => selectRegisterSession(state)?.id);
  const { data, error, isFetching, refetch } = useGetShiftReportQuery(
    id ? { id, approvalId: route.params.approvalId } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  // Figures that could not be refreshed are hidden, so that stale ones are never printed.
  const report = error ? undefined : data;

  return (
    <Screen
      layout="full"
      header={
        <Header
          title="Shift report"
          subtitle={report && `As of ${formatDayAndTime(report.generatedAt)}`}
          onBack={navigation.goBack}
          trailing={<StatusBadges />}
        />
      }
      banner={<StatusBanner />}
    >
      {error && (
        <ScrollArea>
          <RequestErrorState
            subject="The report"
            error={error}
            isRetrying={isFetching}
            onRetry={refetch}
          />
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
    </Screen>
  );
}
