import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectIsPrintingOnRequest } from '../../store/selectors/printerSelectors';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { selectReceiptJob } from '../../store/slices/printerSlice';
import { printCompletedSale } from '../../store/thunks/sale/saleReceiptThunks';
import { Button } from '../ui/Button';

export function ReceiptButton({ saleId }: { saleId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isFirstPrint = useAppSelector(
    state => selectIsPrintingOnRequest(state) && selectIsSaleUnprinted(state, saleId),
  );
  const isBusy = useAppSelector(state => selectReceiptJob(state, saleId)?.outcome === null);

  return (
    <Button
      variant="outline"
      icon={Printer}
      label={isFirstPrint ? 'Print receipt' : 'Reprint'}
      busy={isBusy}
      onPress={() => dispatch(printCompletedSale())}
    />
  );
}
