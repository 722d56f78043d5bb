import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListShiftEventsQuery } from '../api/auditEventsApi';
import { ShiftEventRow } from '../components/shiftReport/ShiftEventRow';
import { RequestErrorState } from '../components/status/RequestErrorState';
import { StatusScreen } from '../components/status/StatusScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollArea } from '../components/ui/ScrollArea';
import { SkeletonList } from '../components/ui/Skeleton';
import { VirtualList } from '../components/ui/VirtualList';
import { FIGURE_LABELS } from '../domain/register/cashierFigures';
import { useBottomInset } from '../hooks/ui/useBottomInset';
import type { ScreenProps } from '../navigation/types';
import { centeredColumn, spacing } from '../theme';

export function ShiftEventsScreen({ route }: ScreenProps<'ShiftEvents'>): ReactElement {
  const { cashierName, ...request } = route.params;
  const query = useListShiftEventsQuery(request, { refetchOnMountOrArgChange: true });
  const paddingBottom = useBottomInset();
  const events = query.error ? undefined : query.data?.events;

  return (
    <StatusScreen layout="full" title={FIGURE_LABELS[request.figure]} subtitle={cashierName}>
      {events?.length ? (
        <View style={styles.column}>
          <VirtualList
            data={events}
            keyExtractor={event => event.id}
            renderItem={({ item }) => <ShiftEventRow event={item} />}
            contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
          />
        </View>
      ) : (
        <ScrollArea>
          {query.error && <RequestErrorState subject="The events" query={query} />}
          {!query.error && !events && <SkeletonList label="Loading events" />}
          {events && (
            <EmptyState
              icon={ListChecks}
              title="No events"
              message="The store server lists none behind this figure."
            />
          )}
        </ScrollArea>
      )}
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1 },
});
