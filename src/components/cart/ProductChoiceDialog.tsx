import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { productChoiceClosed, type ProductChoice } from '../../store/slices/cartFeedbackSlice';
import { sellProduct } from '../../store/thunks/cart/cartThunks';
import { ProductRow } from '../catalog/ProductRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { showFailure } from '../ui/showFailure';

/** A catalog can give a placeholder barcode to thousands of products. */
const MAX_LISTED_COUNT = 50;

export function ProductChoiceDialog({ choice }: { choice: ProductChoice }): ReactElement {
  const { barcode, productIds } = choice;
  const dispatch = useAppDispatch();

  function closeChoice(): void {
    dispatch(productChoiceClosed());
  }

  function chooseProduct(productId: string): void {
    closeChoice();
    showFailure(dispatch(sellProduct(productId, { barcode, kind: 'deferred' })));
  }

  return (
    <Dialog
      icon={ScanBarcode}
      title="Which product?"
      message={
        productIds.length > MAX_LISTED_COUNT
          ? 'Many products share that barcode. If yours is not here, search for it by name.'
          : 'These products share that barcode.'
      }
      onDismiss={closeChoice}
      actions={<Button variant="outline" label="Cancel" onPress={closeChoice} />}
    >
      <Card variant="list">
        {productIds.slice(0, MAX_LISTED_COUNT).map(productId => (
          <ProductRow key={productId} productId={productId} onPress={chooseProduct} />
        ))}
      </Card>
    </Dialog>
  );
}
