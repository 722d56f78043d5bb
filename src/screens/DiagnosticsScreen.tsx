import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrintButton } from '../components/receipt/PrintButton';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { StatusBadge } from '../components/ui/StatusBadge';
import { Text } from '../components/ui/Text';
import type { ErrorLogEntry } from '../domain/diagnostics/errorLog';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useLocale } from '../hooks/app/useLocale';
import type { ScreenProps } from '../navigation/types';
import { selectErrorLog } from '../store/slices/errorLogSlice';
import { printErrorLog } from '../store/thunks/printing/printThunks';
import { spacing } from '../theme';
import { formatCount } from '../utils/formatCount';
import { formatDayAndTime } from '../utils/formatTime';

function LogRow({ entry }: { entry: ErrorLogEntry }): ReactElement {
  const locale = useLocale();
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text weight="medium" style={styles.source}>
          {entry.source}
        </Text>
        {entry.count > 1 && (
          <StatusBadge size="small" label={formatCount(entry.count, 'time', locale)} />
        )}
        <Text variant="caption" color="textSecondary">
          {formatDayAndTime(entry.time, locale)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {entry.detail}
      </Text>
    </View>
  );
}

export function DiagnosticsScreen({ navigation }: ScreenProps<'Diagnostics'>): ReactElement {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectErrorLog);
  const header = <Header title="Diagnostics" onBack={navigation.goBack} />;

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No errors recorded"
          message="Problems with the server, the printer or this device are listed here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <PrintButton label="Print log" subject="Log" onPrint={() => dispatch(printErrorLog())} />
      }
    >
      <Text color="textSecondary">
        Recent errors on this device, for whoever supports your register. They hold no PINs or
        customer details.
      </Text>
      <Card variant="list">
        {entries.map(entry => (
          <LogRow key={`${entry.source} ${entry.detail}`} entry={entry} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  source: { flex: 1 },
});
