import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CUSTOMER_QUERY_LENGTH } from '../../api/schemas/customers';
import type { Customer } from '../../domain/customer/customer';
import { useLocale } from '../../hooks/app/useLocale';
import { useCustomerSearch } from '../../hooks/customer/useCustomerSearch';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { RequestErrorState } from '../status/RequestErrorState';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/Skeleton';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { formatPhoneAndCard } from './formatPhoneAndCard';

/** Bounds the render time of a keystroke, whatever the server returns. */
const MAX_ROW_COUNT = 25;

/** In a narrower row, a badge would make the phone and card numbers wrap. */
const BADGE_MIN_WINDOW_WIDTH = 430;

function PointsBalance({ points }: { points: number }): ReactElement {
  const locale = useLocale();
  return useLayout().width >= BADGE_MIN_WINDOW_WIDTH ? (
    <StatusBadge tone="info" label={formatCount(points, 'point', locale)} />
  ) : (
    <View>
      <Text weight="semibold" color="accentText" align="right">
        {formatInteger(points, locale)}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {points === 1 ? 'point' : 'points'}
      </Text>
    </View>
  );
}

interface CustomerListProps {
  customers: Customer[];
  /** The rows belong to an earlier query, so they are dimmed and cannot be pressed. */
  isStale: boolean;
  onSelect: (customer: Customer) => void;
}

function CustomerList({ customers, isStale, onSelect }: CustomerListProps): ReactElement {
  const locale = useLocale();
  return (
    <>
      <Card variant="list" aria-busy={isStale} style={isStale && styles.stale}>
        {customers.slice(0, MAX_ROW_COUNT).map(customer => {
          const contact = formatPhoneAndCard(customer);
          const points = formatCount(customer.loyaltyPoints, 'point', locale);
          return (
            <ListRow
              key={customer.id}
              title={customer.name}
              subtitle={contact}
              aria-label={[customer.name, contact, points].filter(Boolean).join(', ')}
              leading={<Avatar name={customer.name} />}
              trailing={<PointsBalance points={customer.loyaltyPoints} />}
              disabled={isStale}
              onPress={() => onSelect(customer)}
            />
          );
        })}
      </Card>
      {customers.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          More customers match. Keep typing to narrow the list.
        </Text>
      )}
    </>
  );
}

interface CustomerSearchResultsProps {
  query: string;
  enrollAction?: { label: string; onPress: () => void };
  onSelect: (customer: Customer) => void;
}

export function CustomerSearchResults({
  query,
  enrollAction,
  onSelect,
}: CustomerSearchResultsProps): ReactElement {
  const search = useCustomerSearch(query);
  useAnnouncement(search.status === 'no_results' ? 'No customer found' : null);

  switch (search.status) {
    case 'too_long':
      return <ErrorText message={`Search with at most ${MAX_CUSTOMER_QUERY_LENGTH} characters.`} />;
    case 'loading':
      return <SkeletonList label="Loading customers" />;
    case 'failed':
      return <RequestErrorState subject="Customers" query={search.query} />;
    case 'no_results':
      return (
        <EmptyState
          icon={SearchX}
          title="No customer found"
          message={`No name, phone or card number matches “${query}”.`}
          action={enrollAction}
        />
      );
    case 'stale':
    case 'found':
      return (
        <CustomerList
          customers={search.customers}
          isStale={search.status === 'stale'}
          onSelect={onSelect}
        />
      );
  }
}

const styles = StyleSheet.create({ stale: { opacity: 0.6 } });
