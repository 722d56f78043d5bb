import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectHasPrinter } from '../../store/selectors/printerSelectors';
import { removePrinter } from '../../store/thunks/printing/printerSettingsThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LinkButton } from '../ui/LinkButton';
import { showToast } from '../ui/showToast';
import { useToastAction } from '../ui/useToastAction';

export function RemovePrinterButton({ onRemoved }: { onRemoved: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const hasPrinter = useAppSelector(selectHasPrinter);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useToastAction(
    () => dispatch(removePrinter()).finally(() => setIsConfirming(false)),
    () => {
      onRemoved();
      showToast({ message: 'Printer removed' });
    },
  );

  return (
    <>
      {hasPrinter && (
        <LinkButton label="Remove printer" color="error" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon={Printer}
          tone="error"
          title="Remove the printer?"
          message="This register will not print receipts or open the cash drawer until you add a printer."
          confirmLabel="Remove"
          busy={removal.isBusy}
          onConfirm={removal.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
