import type { ReactElement } from 'react';
import { getReceivedAmount } from '../../domain/payment/tender';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { PendingExit } from '../../hooks/payment/usePaymentExit';
import { addTender } from '../../store/thunks/sale/tenderThunks';
import { ActionPair } from '../ui/ActionPair';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { showFailure } from '../ui/showFailure';
import { TENDER_METHODS } from './tenderMethods';

interface KeepPaymentDialogProps {
  pendingExit: PendingExit;
  onClose: () => void;
}

/** Asks whether the entered payment was already taken, and if so records it before the exit. */
export function KeepPaymentDialog({ pendingExit, onClose }: KeepPaymentDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { tender, completeExit } = pendingExit;
  const amount = useMoney().format(getReceivedAmount(tender));
  const isCard = tender.method === 'card';

  function exitPayment(): void {
    onClose();
    completeExit();
  }

  function keepPayment(): void {
    const result = dispatch(addTender(tender));
    showFailure(result);
    if (result.ok) {
      exitPayment();
    }
  }

  return (
    <Dialog
      icon={TENDER_METHODS[tender.method].icon}
      tone="warning"
      title={isCard ? `Was the card charged ${amount}?` : `Did you take ${amount} in cash?`}
      message="If so, keep the payment with this order, and finish the sale once the register is online."
      dismissOnBackdropPress
      onDismiss={onClose}
      actions={
        <ActionPair
          isMainFirst
          mainAction={<Button label="Keep payment" onPress={keepPayment} />}
          secondaryAction={
            <Button
              variant="outline"
              label={isCard ? 'Not charged' : 'No cash taken'}
              onPress={exitPayment}
            />
          }
        />
      }
    />
  );
}
