import type { ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { useMoney } from '../../hooks/app/useMoney';
import { Notice } from '../ui/Notice';

export function DifferenceLimitNotice({ limit }: { limit: Cents }): ReactElement {
  const money = useMoney();
  return (
    <Notice
      tone="warning"
      title={`Off by more than ${money.format(limit)}`}
      message="Count again, or close with a note and a manager’s approval."
    />
  );
}
