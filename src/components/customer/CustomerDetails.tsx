import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAttachedCustomer } from '../../hooks/customer/useAttachedCustomer';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { spacing } from '../../theme';
import { Columns } from '../layout/Columns';
import { OfflineState } from '../status/OfflineState';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { LoyaltyCard } from './LoyaltyCard';
import { RewardList } from './RewardList';

interface CustomerDetailsProps {
  enrollAction?: { label: string; onPress: () => void };
}

/** The attached customer's card and rewards, or how to attach a customer. */
export function CustomerDetails({ enrollAction }: CustomerDetailsProps): ReactElement {
  const attached = useAttachedCustomer();
  const { isPhoneLandscape } = useLayout();
  const isOffline = useAppSelector(selectIsOffline);

  if (attached) {
    return (
      <Columns
        isSideBySide={isPhoneLandscape}
        first={<LoyaltyCard attached={attached} />}
        second={
          <View style={styles.rewards}>
            {!isPhoneLandscape && <SectionHeading title="Rewards" />}
            <RewardList attached={attached} />
          </View>
        }
      />
    );
  }
  return isOffline ? (
    <OfflineState message="You can add a customer when the store server is back." />
  ) : (
    <EmptyState
      icon={UserRoundSearch}
      title="Add a customer"
      message="Scan their loyalty card, or search for them by name or phone number."
      action={enrollAction}
    />
  );
}

const styles = StyleSheet.create({
  rewards: { gap: spacing.sm },
});
