import { useState, type ReactElement } from 'react';
import { CancelLink } from '../components/auth/CancelLink';
import { PasswordForm } from '../components/auth/PasswordForm';
import { PinForm } from '../components/auth/PinForm';
import { SignInNotice } from '../components/auth/SignInNotice';
import { SignInUnavailable } from '../components/auth/SignInUnavailable';
import { BannerLayout } from '../components/ui/BannerLayout';
import { Button } from '../components/ui/Button';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { usePasswordEntry } from '../hooks/auth/usePasswordEntry';
import { usePinEntry } from '../hooks/auth/usePinEntry';
import type { ScreenProps } from '../navigation/types';
import { selectStoreName } from '../store/selectors/storeSelectors';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectIsRevoked, selectServerPairing } from '../store/slices/pairingSlice';
import { signIn } from '../store/thunks/authThunks';

const METHODS = [
  { value: 'pin', label: 'PIN' },
  { value: 'password', label: 'Password' },
] as const;

export function SignInScreen({
  route,
  navigation,
}: ScreenProps<'SignIn' | 'SwitchCashier'>): ReactElement {
  const dispatch = useAppDispatch();

  const storeName = useAppSelector(selectStoreName);
  const deviceName = useAppSelector(state => selectServerPairing(state)?.deviceName);
  const isRevoked = useAppSelector(selectIsRevoked);
  const isOffline = useAppSelector(selectIsOffline);
  const [method, setMethod] = useState<'pin' | 'password'>('pin');
  const pinEntry = usePinEntry(pin => dispatch(signIn({ pin })), handleSignedIn);
  const passwordEntry = usePasswordEntry(values => dispatch(signIn(values)), handleSignedIn);
  const isSwitching = route.name === 'SwitchCashier';

  function handleSignedIn(): void {
    if (isSwitching && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { failure, isBusy, submit } = method === 'pin' ? pinEntry : passwordEntry;
  const { lockoutSeconds } = pinEntry;
  const canSubmit = method === 'pin' ? pinEntry.canSubmit : lockoutSeconds === 0;
  const notice = <SignInNotice failure={failure} lockoutSeconds={lockoutSeconds} />;
  const banner = {
    title: isSwitching ? 'Switch cashier' : storeName,
    subtitle: isSwitching ? storeName : deviceName,
    bannerAction: isSwitching && !isBusy && <CancelLink />,
  };

  if (isRevoked || isOffline) {
    return <SignInUnavailable reason={isRevoked ? 'revoked' : 'offline'} {...banner} />;
  }
  return (
    <BannerLayout
      {...banner}
      onKeyPress={method === 'pin' ? pinEntry.pressKey : undefined}
      isKeypadDisabled={lockoutSeconds > 0 || isBusy}
      footer={<Button label="Sign in" disabled={!canSubmit} busy={isBusy} onPress={submit} />}
    >
      <SegmentedControl
        label="Sign in with"
        options={METHODS}
        value={method}
        disabled={isBusy}
        onChange={setMethod}
      />
      {method === 'pin' ? (
        <PinForm entry={pinEntry} notice={notice} />
      ) : (
        <PasswordForm entry={passwordEntry} notice={notice} />
      )}
    </BannerLayout>
  );
}
