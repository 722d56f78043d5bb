import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/formatCount';
import { Notice } from '../ui/Notice';

export function LockoutNotice({ seconds }: { seconds: number }): ReactElement {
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
