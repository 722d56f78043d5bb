import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { usePrintAction } from '../components/receipt/usePrintAction';
import {
  ShiftDashboard,
  ShiftDashboardSkeleton,
  useIsWideReport,
} from '../components/shiftReport/ShiftDashboard';
import { RequestErrorState } from '../components/status/RequestErrorState';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { Footer } from '../components/ui/Footer';
import { Notice } from '../components/ui/Notice';
import { ScrollArea } from '../components/ui/ScrollArea';
import type { ShiftReport } from '../domain/register/shiftReport';
import { useAppDispatch } from '../hooks/app/reduxHooks';
import { useLocale } from '../hooks/app/useLocale';
import { useShiftReport } from '../hooks/register/useShiftReport';
import type { ScreenProps } from '../navigation/types';
import { printShiftReport } from '../store/thunks/printing/printThunks';
import { formatCount } from '../utils/formatCount';
import { formatInlineDayAndTime } from '../utils/formatTime';

export function ShiftReportScreen({ navigation, route }: ScreenProps<'ShiftReport'>): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const isWide = useIsWideReport();
  const { approvalId } = route.params;
  const { report, query, unsentEventCount } = useShiftReport(approvalId);
  const printing = usePrintAction('Report', (printed: ShiftReport) =>
    dispatch(printShiftReport(printed)),
  );

  const printButton = report && (
    <Button
      label="Print report"
      icon={Printer}
      variant={isWide ? 'tinted' : 'primary'}
      size={isWide ? 'small' : 'large'}
      busy={printing.isBusy}
      onPress={() => printing.startPrint(report)}
    />
  );
  const unsentNotice = unsentEventCount > 0 && (
    <Notice
      tone="warning"
      title={`This report is missing ${formatCount(unsentEventCount, 'event', locale)}`}
      message="This register keeps trying to send its latest events to the store server."
    />
  );

  return (
    <StatusScreen
      layout="full"
      title="Shift report"
      subtitle={report && `As of ${formatInlineDayAndTime(report.generatedAt, locale)}`}
      headerAction={isWide && printButton}
    >
      {query.error && (
        <ScrollArea>
          <RequestErrorState subject="The report" query={query} />
        </ScrollArea>
      )}
      {!query.error && !report && <ShiftDashboardSkeleton />}
      {report && (
        <>
          <ShiftDashboard
            report={report}
            notices={unsentNotice}
            onOpenFigure={({ cashierId, cashierName }, figure) =>
              navigation.navigate('ShiftEvents', {
                id: report.id,
                approvalId,
                cashierId,
                cashierName,
                figure,
              })
            }
          />
          {(!isWide || printing.failureNotice) && (
            <Footer>
              {printing.failureNotice}
              {!isWide && printButton}
            </Footer>
          )}
        </>
      )}
    </StatusScreen>
  );
}
