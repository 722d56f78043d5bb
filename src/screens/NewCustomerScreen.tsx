import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NewCustomerCard } from '../components/customer/NewCustomerCard';
import { useCardScan } from '../components/customer/useCardScan';
import { DiscardChangesGuard } from '../components/forms/DiscardChangesGuard';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { Notice } from '../components/ui/Notice';
import { showFailure } from '../components/ui/showFailure';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useGoBackWhen } from '../hooks/app/useGoBackWhen';
import { useLocale } from '../hooks/app/useLocale';
import { useNewCustomerForm } from '../hooks/customer/useNewCustomerForm';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { formatCount } from '../utils/formatCount';

export function NewCustomerScreen({ route }: ScreenProps<'NewCustomer'>): ReactElement {
  const locale = useLocale();
  const isOffline = useAppSelector(selectIsOffline);
  const { isPhoneLandscape } = useLayout();
  const form = useNewCustomerForm(route.params.searchQuery ?? '');
  const { existing } = form;
  useCardScan(form.setCardNumber);

  useGoBackWhen(form.isFinished);

  return (
    <StatusScreen
      title="New customer"
      offlineMessage="Adding a customer needs the store server."
      hasTextField
      contentStyle={isPhoneLandscape && styles.fullWidth}
      footer={
        <>
          <ErrorText message={form.failure?.message} align="center" />
          <Button
            label="Add customer"
            disabled={isOffline}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <NewCustomerCard form={form} />
      {existing && (
        <Notice
          tone="warning"
          icon={UserRoundSearch}
          title={`${existing.customer.name} has this ${existing.hasCard ? 'card' : 'number'}`}
          message={formatCount(existing.customer.loyaltyPoints, 'point', locale)}
          action={{
            label: 'Attach',
            onPress: () => showFailure(form.attachExisting(existing.customer)),
          }}
        />
      )}
      <DiscardChangesGuard
        hasChanges={(form.isDirty || form.isBusy) && !form.isFinished}
        isSaving={form.isBusy}
        title="Discard this customer?"
        message="What you typed will be lost."
      />
    </StatusScreen>
  );
}

const styles = StyleSheet.create({ fullWidth: { maxWidth: '100%' } });
