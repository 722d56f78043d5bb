import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CustomerDetails } from '../components/customer/CustomerDetails';
import { CustomerSearchResults } from '../components/customer/CustomerSearchResults';
import { useCustomerEntry } from '../components/customer/useCustomerEntry';
import { OrderScreen } from '../components/order/OrderScreen';
import { SearchOrScanBar } from '../components/scanner/SearchOrScanBar';
import { Button } from '../components/ui/Button';
import { LinkButton } from '../components/ui/LinkButton';
import { ScrollArea } from '../components/ui/ScrollArea';
import { showFailure } from '../components/ui/showFailure';
import { SkeletonList } from '../components/ui/Skeleton';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectCart } from '../store/slices/cartsSlice';
import { selectHasFeature } from '../store/slices/catalogSlice';
import { detachCustomer } from '../store/thunks/customer/loyaltyThunks';

export function CustomerScreen({ navigation }: ScreenProps<'Customer'>): ReactElement {
  const dispatch = useAppDispatch();
  const { isTablet, isPhoneLandscape } = useLayout();
  const hasCustomer = useAppSelector(state => Boolean(selectCart(state).customerId));
  const { text, isLookingUpCard, ...entry } = useCustomerEntry();
  const query = text.trim();
  const isSearching = query !== '';
  const canEnroll = useAppSelector(state => selectHasFeature(state, 'customer_enrollment'));

  function openNewCustomer(): void {
    navigation.navigate('NewCustomer', { searchQuery: query });
    entry.clearText();
  }

  const enrollAction = canEnroll ? { label: 'New customer', onPress: openNewCustomer } : undefined;

  return (
    <OrderScreen
      title="Customer"
      headerAction={
        hasCustomer && (
          <LinkButton
            label={isTablet ? 'Remove customer' : 'Remove'}
            aria-label="Remove customer"
            onPress={() => showFailure(dispatch(detachCustomer()))}
          />
        )
      }
      footer={
        hasCustomer && !isSearching && <Button label="Done" onPress={() => navigation.goBack()} />
      }
    >
      <ScrollArea contentStyle={isPhoneLandscape && styles.fullWidth}>
        <SearchOrScanBar
          scannerParams={{ expected: 'customer' }}
          placeholder="Name, phone or card number"
          autoFocus={!hasCustomer}
          value={text}
          onChangeText={entry.changeText}
          onSubmitEditing={entry.submitText}
          onClear={entry.clearText}
        />
        {isSearching && (
          <CustomerSearchResults
            query={query}
            enrollAction={enrollAction}
            onSelect={entry.selectCustomer}
          />
        )}
        {!isSearching && isLookingUpCard && <SkeletonList label="Looking up card" rowCount={1} />}
        {!isSearching && !isLookingUpCard && <CustomerDetails enrollAction={enrollAction} />}
      </ScrollArea>
    </OrderScreen>
  );
}

const styles = StyleSheet.create({ fullWidth: { maxWidth: '100%' } });
