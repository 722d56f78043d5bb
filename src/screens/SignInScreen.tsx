import { useState, type ReactElement } from 'react';
import { LockedBadge } from '../components/auth/LockedBadge';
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
import { useSignInBanner } from '../hooks/auth/useSignInBanner';
import type { ScreenProps } from '../navigation/types';
import { selectCanBuildCart } from '../store/selectors/stageSelectors';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectIsRevoked } from '../store/slices/pairingSlice';
import { signIn } from '../store/thunks/auth/authThunks';

const METHODS = [
  { value: 'pin', label: 'PIN' },
  { value: 'password', label: 'Password' },
] as const;

/** Sign-in, and the lock screen. A success changes the stage, which removes either. */
export function SignInScreen({ route }: ScreenProps<'SignIn' | 'Lock'>): ReactElement {
  const dispatch = useAppDispatch();
  const isLockScreen = route.name === 'Lock';
  const banner = useSignInBanner(isLockScreen);
  const canBuildCart = useAppSelector(selectCanBuildCart);
  const isRevoked = useAppSelector(selectIsRevoked);
  const isOffline = useAppSelector(selectIsOffline);
  const [method, setMethod] = useState<'pin' | 'password'>('pin');
  const pinEntry = usePinEntry(pin => dispatch(signIn({ pin })));
  const passwordEntry = usePasswordEntry(values => dispatch(signIn(values)));

  const { failure, isBusy, submit } = method === 'pin' ? pinEntry : passwordEntry;
  const { lockoutSeconds } = pinEntry;
  const canSubmit = method === 'pin' ? pinEntry.canSubmit : lockoutSeconds === 0;
  const notice = <SignInNotice failure={failure} lockoutSeconds={lockoutSeconds} />;

  if (isRevoked || isOffline) {
    const offlineReason = canBuildCart ? 'locked_offline' : 'offline';
    return <SignInUnavailable reason={isRevoked ? 'revoked' : offlineReason} {...banner} />;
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
        <PinForm entry={pinEntry} notice={notice} badge={isLockScreen && <LockedBadge />} />
      ) : (
        <PasswordForm entry={passwordEntry} notice={notice} />
      )}
    </BannerLayout>
  );
}
