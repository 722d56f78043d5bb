import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/app/useMoney';
import type { ClosingResult } from '../../store/slices/closingSlice';
import { Notice } from '../ui/Notice';

/** Says that the server had closed the register before it got this count. */
export function UnusedCountNotice({ enteredCash, recordedCash }: ClosingResult): ReactElement {
  const { format } = useMoney();
  const recordedText = recordedCash === null ? 'no count' : format(recordedCash);
  return (
    <Notice
      tone="warning"
      title="The register was already closed"
      message={`The store server has ${recordedText}. Your count of ${format(enteredCash)} was not used.`}
    />
  );
}
