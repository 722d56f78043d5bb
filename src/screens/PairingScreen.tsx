import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CancelLink } from '../components/auth/CancelLink';
import { ManagerPinDialog } from '../components/auth/ManagerPinDialog';
import { AddressFields } from '../components/pairing/AddressFields';
import { PairingFailureNotice } from '../components/pairing/PairingFailureNotice';
import { UnsyncedDataList } from '../components/pairing/UnsyncedDataList';
import { BannerLayout } from '../components/ui/BannerLayout';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { ControlledTextField } from '../components/ui/ControlledTextField';
import { Text } from '../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { usePairingForm } from '../hooks/setup/usePairingForm';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectNeedsManagerToClear } from '../store/selectors/unsyncedDataSelectors';
import { approveServerChange } from '../store/thunks/app/pairingThunks';
import type { ErrorCode } from '../utils/errorCodes';
import { truncateText } from '../utils/truncateText';

const CODE_FAILURES: ErrorCode[] = ['invalid_pairing_code', 'pairing_code_expired'];

const CLEAR_DATA_MESSAGE =
  'Pairing with it removes the current store’s catalog and printer settings.';
const UNFINISHED_WORK_MESSAGE =
  'Finish this work on the current server first. If that server is gone for good, a manager can clear it.';

export function PairingScreen({ route }: ScreenProps<'Pairing' | 'PairAgain'>): ReactElement {
  const dispatch = useAppDispatch();
  const {
    form,
    submit,
    submitAndClearData,
    isBusy,
    failure,
    clearFailure,
    pairingToApprove,
    cancelApproval,
  } = usePairingForm();
  const needsManager = useAppSelector(selectNeedsManagerToClear);
  const { isVeryShort } = useLayout();
  const isPairingAgain = route.name === 'PairAgain';
  const isDifferentServer = failure?.code === 'different_server';

  const hasFailureNotice = failure !== null && !isDifferentServer;

  return (
    <BannerLayout
      title="Tillway"
      subtitle="Turn this device into a checkout station."
      bannerSize="tall"
      bannerAction={isPairingAgain && !isBusy && <CancelLink />}
      footer={<Button label="Pair device" busy={isBusy} onPress={submit} />}
    >
      {!(hasFailureNotice && isVeryShort) && (
        <View>
          <Text role="heading" variant="title">
            {isPairingAgain ? 'Pair again' : 'Pair with your store'}
          </Text>
          <Text color="textSecondary">Find the address and code on the admin server.</Text>
        </View>
      )}
      <FormProvider {...form}>
        <AddressFields
          hostLabel="Server address"
          hostPlaceholder="e.g. 192.168.1.20"
          onSubmitEditing={() => form.setFocus('pairingCode')}
        />
      </FormProvider>
      <ControlledTextField
        control={form.control}
        name="pairingCode"
        label="Pairing code"
        isInvalid={failure !== null && CODE_FAILURES.includes(failure.code)}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      {hasFailureNotice && <PairingFailureNotice failure={failure} />}
      {isDifferentServer && (
        <ConfirmDialog
          icon={ServerIcon}
          tone="warning"
          title="Switch to a different server?"
          message={needsManager ? UNFINISHED_WORK_MESSAGE : CLEAR_DATA_MESSAGE}
          confirmLabel="Clear data and pair"
          onConfirm={submitAndClearData}
          onCancel={clearFailure}
        >
          <UnsyncedDataList />
        </ConfirmDialog>
      )}
      {pairingToApprove && (
        <ManagerPinDialog
          message={`Enter the PIN of a manager at ${truncateText(pairingToApprove.server.storeName)}.`}
          detail="Unsent orders and payments will be lost"
          verifyPin={pin => dispatch(approveServerChange(pairingToApprove, pin))}
          onCancel={cancelApproval}
        />
      )}
    </BannerLayout>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
