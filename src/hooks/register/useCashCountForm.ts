import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import type { KeypadKey } from '../../domain/money/amountEntry';
import type { Cents } from '../../domain/money/money';
import {
  applyCountKey,
  EMPTY_CASH_COUNT,
  getCountedTotal,
  getDenominations,
  type CashCount,
} from '../../domain/register/cashCount';
import { selectHasFeature, selectStoreProfile } from '../../store/slices/catalogSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useLocale } from '../app/useLocale';
import { createCashCountFormSchema } from './cashCountFormSchema';

export interface CashCountForm {
  count: CashCount;
  total: Cents;
  /** Empty when the server does not offer counting by notes and coins. */
  denominations: Cents[];
  errorMessage: string | undefined;
  pressKey(key: KeypadKey): void;
  setTotal(total: Cents): void;
  /** Points the keypad at the quantity of `denomination`, or with null at the typed total. */
  selectDenomination(denomination: Cents | null): void;
  submit(): void;
}

/** An amount of cash, typed as a total or counted by notes and coins. */
export function useCashCountForm(
  onSubmit: (total: Cents) => unknown,
  initialCount = EMPTY_CASH_COUNT,
): CashCountForm {
  const locale = useLocale();
  const hasCashCount = useAppSelector(state => selectHasFeature(state, 'cash_count'));
  const storeDenominations = useAppSelector(state => selectStoreProfile(state)?.denominations);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createCashCountFormSchema(locale)),
    defaultValues: { count: initialCount },
  });
  const { field, fieldState } = useController({ control, name: 'count' });

  function startNewValue(changes: Partial<CashCount> = {}): void {
    field.onChange({ ...getValues('count'), ...changes, shouldReplaceValue: true });
  }

  return {
    count: field.value,
    total: getCountedTotal(field.value),
    denominations: hasCashCount ? getDenominations(storeDenominations) : [],
    errorMessage: fieldState.error?.message,
    pressKey: key => field.onChange(applyCountKey(getValues('count'), key)),
    setTotal: typedTotal => startNewValue({ typedTotal }),
    selectDenomination: selectedDenomination => startNewValue({ selectedDenomination }),
    submit: handleSubmit(({ count: total }) => {
      startNewValue();
      onSubmit(total);
    }),
  };
}
