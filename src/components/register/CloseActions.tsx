import { Fragment, type ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/app/useAsyncAction';
import { useLayout } from '../../hooks/ui/useLayout';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';

interface CloseActionsProps {
  closing: AsyncAction<[]>;
  /** True when the server has closed the register, so that it takes no other count. */
  isAlreadyClosed: boolean;
  onCountAgain: () => void;
}

/** The footer of the count's review. */
export function CloseActions({
  closing,
  isAlreadyClosed,
  onCountAgain,
}: CloseActionsProps): ReactElement {
  const { isShort } = useLayout();
  const Buttons = isShort ? ButtonRow : Fragment;

  return (
    <>
      <ErrorText message={closing.failure?.message} align="center" />
      <Buttons>
        {!isAlreadyClosed && (
          <Button
            variant="outline"
            label="Count again"
            disabled={closing.isBusy}
            onPress={onCountAgain}
          />
        )}
        <Button
          label={isAlreadyClosed ? 'Finish closing' : 'Close register'}
          busy={closing.isBusy}
          onPress={closing.runAction}
        />
      </Buttons>
    </>
  );
}
