import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '../../domain/cart/lineDetails';
import { createOpenPriceEntry, PRICE_LIMIT_MESSAGE } from '../../domain/cart/lineEntries';
import { applyAmountKey, type KeypadKey } from '../../domain/money/amountEntry';
import { MAX_AMOUNT } from '../../domain/money/money';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectOpenPriceProducts } from '../../store/selectors/lineSelectors';
import type { LineEntryRequest } from '../../store/slices/cartFeedbackSlice';
import { completeLineEntry } from '../../store/thunks/cart/lineEntryThunks';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Chip } from '../ui/Chip';
import { ControlledTextField } from '../ui/ControlledTextField';
import { Scroller } from '../ui/Scroller';
import { EntryDialog } from './EntryDialog';

interface OpenPriceDialogProps {
  request: LineEntryRequest;
  productName: string;
  onCancel: () => void;
}

function DepartmentChips({
  value,
  onChange,
}: {
  value: string;
  onChange: (productId: string) => void;
}): ReactElement {
  const { isVeryShort } = useLayout();
  const departments = useAppSelector(selectOpenPriceProducts);
  return (
    <Scroller
      horizontal
      role="radiogroup"
      aria-label="Department"
      contentContainerStyle={[styles.chips, !isVeryShort && styles.paddedChips]}
    >
      {departments.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </Scroller>
  );
}

/** Takes the price of a department's item. For an unknown barcode, it also takes the department. */
export function OpenPriceDialog({
  request,
  productName,
  onCancel,
}: OpenPriceDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { isShort } = useLayout();
  const { control, getValues } = useForm({ defaultValues: { description: '' } });
  const [productId, setProductId] = useState(request.productId);
  const [price, setPrice] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const barcode = request.scan?.kind === 'unknown' ? request.scan.barcode : undefined;
  useAnnouncement(price > 0 ? money.format(price) : null);

  function pressKey(key: KeypadKey): void {
    const nextPrice = applyAmountKey(price, key, Infinity);
    const isOverLimit = nextPrice > MAX_AMOUNT;
    setError(isOverLimit ? PRICE_LIMIT_MESSAGE : null);
    if (!isOverLimit) {
      setPrice(nextPrice);
    }
  }

  function addItem(): void {
    const entry = createOpenPriceEntry(price, { description: getValues('description'), barcode });
    const result = dispatch(completeLineEntry({ ...request, productId }, entry));
    setError(result.ok ? null : result.error.message);
  }

  return (
    <EntryDialog
      title={barcode === undefined ? productName : 'Enter price'}
      keypad={{ variant: 'price', onKeyPress: pressKey }}
      error={error}
      note={barcode && `Barcode ${barcode}`}
      onConfirm={addItem}
      onCancel={onCancel}
    >
      <AmountDisplay
        aria-label="Price"
        size={isShort ? 'title' : 'display'}
        amount={money.format(price)}
        color={price > 0 ? 'accentText' : 'textSecondary'}
      />
      {barcode !== undefined && <DepartmentChips value={productId} onChange={setProductId} />}
      <ControlledTextField
        control={control}
        name="description"
        label="Description (optional)"
        autoCapitalize="sentences"
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
      />
    </EntryDialog>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  paddedChips: { paddingVertical: spacing.xs },
});
