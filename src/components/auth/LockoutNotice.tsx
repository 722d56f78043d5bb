import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/formatCount';
import type { Failure } from '../../utils/result';
import { Notice } from '../ui/Notice';

interface LockoutNoticeProps {
  seconds: number;
  /** The last try's failure. The server's lockout can outlast the countdown, so its message wins. */
  failure: Failure | null;
}

export function LockoutNotice({ seconds, failure }: LockoutNoticeProps): ReactElement {
  if (failure?.code === 'too_many_attempts') {
    return <Notice tone="warning" icon={Timer} title="Blocked for now" message={failure.message} />;
  }
  return (
    <Notice
      tone="warning"
      icon={Timer}
      title="Too many tries"
      message={`Try again in ${formatCount(seconds, 'second')}.`}
      announcement="Too many tries. Wait a minute, then try again."
    />
  );
}
