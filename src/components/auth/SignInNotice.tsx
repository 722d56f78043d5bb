import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NO_RESPONSE_ERROR } from '../../api/apiError';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { selectItemCount } from '../../store/selectors/cartSelectors';
import { selectHasSessionExpired } from '../../store/slices/authSlice';
import type { ErrorCode } from '../../utils/errorCodes';
import type { Failure } from '../../utils/result';
import { ClosingNotice } from '../register/ClosingNotice';
import { Notice } from '../ui/Notice';
import { LockoutNotice } from './LockoutNotice';

/** The forms show rejected credentials, and the countdown shows the lockout. */
const CODES_SHOWN_ELSEWHERE: ErrorCode[] = ['invalid_credentials', 'too_many_attempts'];

interface SignInNoticeProps {
  failure: Failure | null;
  lockoutSeconds: number;
}

/** The most pressing thing that a cashier needs to know at Sign-in, if any. */
export function SignInNotice({ failure, lockoutSeconds }: SignInNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const hasCart = useAppSelector(state => selectItemCount(state) > 0);

  if (lockoutSeconds > 0) {
    return <LockoutNotice seconds={lockoutSeconds} failure={failure} />;
  }
  if (failure?.code === NO_RESPONSE_ERROR.code) {
    return (
      <Notice
        tone="error"
        icon={WifiOff}
        title="Server not found"
        message="Check the Wi-Fi, then try again."
        action={{ label: 'Pair again', onPress: () => navigation.navigate('PairAgain') }}
      />
    );
  }
  if (failure && !CODES_SHOWN_ELSEWHERE.includes(failure.code)) {
    return <Notice tone="error" title="Could not sign in" message={failure.message} />;
  }
  if (hasSessionExpired) {
    return (
      <Notice
        tone="info"
        icon={Clock}
        title="Your sign-in expired"
        message={hasCart ? 'Sign in again. Your cart is saved.' : 'Sign in again to continue.'}
      />
    );
  }
  return <ClosingNotice />;
}
