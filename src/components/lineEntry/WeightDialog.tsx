import WeightIcon from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import type { Weight } from '../../domain/cart/lineDetails';
import { WEIGHT_LIMIT_MESSAGE } from '../../domain/cart/lineEntries';
import {
  applyWeightKey,
  calculateWeightPrice,
  formatPricePerUnit,
  formatTypedWeight,
  formatWeight,
  isUnusualWeight,
  MAX_WEIGHT_THOUSANDTHS,
  parseWeight,
} from '../../domain/cart/weight';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { Result } from '../../utils/result';
import { AmountPair } from '../ui/AmountPair';
import { Button } from '../ui/Button';
import { EntryDialog } from './EntryDialog';

interface WeightDialogProps {
  productName: string;
  /** `thousandths` is shown until the first key, and is 0 for a new line. */
  weight: Weight;
  note?: string;
  /** A failure is shown, and leaves the dialog open. */
  onConfirm: (weight: Weight) => Result;
  onCancel: () => void;
  /** Offered for a line that is already in the cart. */
  onRemove?: () => void;
}

export function WeightDialog({
  productName,
  weight: initialWeight,
  note,
  onConfirm,
  onCancel,
  onRemove,
}: WeightDialogProps): ReactElement {
  const money = useMoney();
  const locale = useLocale();
  const [text, setText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [questionedText, setQuestionedText] = useState<string | null>(null);
  const confirmLabel = onRemove ? 'Done' : 'Add';

  const weight =
    text === null ? initialWeight : { ...initialWeight, thousandths: parseWeight(text) };
  const weightText =
    text === null ? formatWeight(weight, locale) : formatTypedWeight(text, weight.unit, locale);
  useAnnouncement(text === null ? null : weightText);

  function pressKey(key: KeypadKey): void {
    const nextText = applyWeightKey(text ?? '', key);
    const isOverLimit = parseWeight(nextText) > MAX_WEIGHT_THOUSANDTHS;
    setError(isOverLimit ? WEIGHT_LIMIT_MESSAGE : null);
    if (!isOverLimit) {
      setText(nextText);
    }
  }

  function confirmWeight(): void {
    if (text !== questionedText && isUnusualWeight(weight)) {
      setQuestionedText(text);
      setError(`Really ${weightText}? Tap ${confirmLabel} again.`);
      return;
    }
    const result = onConfirm(weight);
    setError(result.ok ? null : result.error.message);
  }

  return (
    <EntryDialog
      icon={WeightIcon}
      title={productName}
      message={formatPricePerUnit(weight, locale)}
      keypad={{
        variant: 'weight',
        decimalSeparator: locale.decimalSeparator,
        onKeyPress: pressKey,
      }}
      error={error}
      note={note}
      confirmLabel={confirmLabel}
      secondaryAction={
        onRemove && text === null ? (
          <Button variant="outline" label="Remove" onPress={onRemove} />
        ) : undefined
      }
      onConfirm={confirmWeight}
      onCancel={onCancel}
    >
      <AmountPair
        entered={{
          label: 'Weight',
          amount: weightText,
          color: text === null ? 'textSecondary' : 'text',
        }}
        derived={{
          label: 'Price',
          amount: money.format(calculateWeightPrice(weight)),
          color: 'accentText',
        }}
      />
    </EntryDialog>
  );
}
