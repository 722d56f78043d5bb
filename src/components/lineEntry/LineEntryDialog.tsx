import type { ReactElement } from 'react';
import { createWeightEntry } from '../../domain/cart/lineEntries';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { lineEntryClosed, type LineEntryRequest } from '../../store/slices/cartFeedbackSlice';
import { selectProductById } from '../../store/slices/productsSlice';
import { completeLineEntry } from '../../store/thunks/cart/lineEntryThunks';
import { OpenPriceDialog } from './OpenPriceDialog';
import { WeightDialog } from './WeightDialog';

/** Asks for the weight or the price of the product that `request` names. */
export function LineEntryDialog({ request }: { request: LineEntryRequest }): ReactElement {
  const dispatch = useAppDispatch();
  // Without its product, the dialog still opens, and Add says that it is not for sale.
  const product = useAppSelector(state => selectProductById(state, request.productId));
  const productName = product?.name ?? 'Removed product';

  function cancelEntry(): void {
    dispatch(lineEntryClosed(request.id));
  }

  return product?.unit ? (
    <WeightDialog
      productName={productName}
      weight={{ thousandths: 0, unit: product.unit, pricePerUnit: product.price }}
      onConfirm={weight => dispatch(completeLineEntry(request, createWeightEntry(weight)))}
      onCancel={cancelEntry}
    />
  ) : (
    <OpenPriceDialog request={request} productName={productName} onCancel={cancelEntry} />
  );
}
