import { useState } from 'react';
import type { CartLine } from '../../domain/cart/cart';
import { getListPrice, needsPriceApproval } from '../../domain/cart/priceChange';
import { applyPriceKey, getEnteredPrice, type PriceEntry } from '../../domain/cart/priceEntry';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { MAX_AMOUNT, type Cents } from '../../domain/money/money';
import { selectIsManager } from '../../store/slices/authSlice';
import { selectStoreProfile } from '../../store/slices/catalogSlice';
import { changeLinePrice, type PriceChangeInput } from '../../store/thunks/cart/priceChangeThunks';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';
import { useMoney } from '../app/useMoney';

type Scope = PriceChangeInput['scope'];

export interface PriceChangeForm {
  entry: PriceEntry;
  /** Null until a percentage is chosen or a digit is typed. */
  unitPrice: Cents | null;
  scope: Scope;
  reason: string | null;
  needsManager: boolean;
  isBusy: boolean;
  errorMessage: string | undefined;
  setEntry(entry: PriceEntry): void;
  setScope(scope: Scope): void;
  setReason(reason: string): void;
  pressKey(key: KeypadKey): void;
  submit(): void;
}

/** A line that already has a price change opens with it, for all of its units. */
export function usePriceChangeForm(line: CartLine, onChanged: () => void): PriceChangeForm {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const storeProfile = useAppSelector(selectStoreProfile);
  const isManager = useAppSelector(selectIsManager);
  const priceChange = line.details?.priceChange;
  const [entry, setEntry] = useState<PriceEntry>({ mode: 'price', value: null });
  const [scope, setScope] = useState<Scope>(priceChange ? 'all' : 'one');
  const [reason, setReason] = useState(priceChange?.reason ?? null);
  const [inputError, setInputError] = useState<string>();
  const change = useAsyncAction(
    (input: PriceChangeInput) => dispatch(changeLinePrice(input)),
    onChanged,
  );
  const listPrice = getListPrice(line);
  const unitPrice = getEnteredPrice(entry, listPrice) ?? (priceChange ? line.unitPrice : null);

  function withErrorReset<Value>(setValue: (value: Value) => void): (value: Value) => void {
    return value => {
      setInputError(undefined);
      change.clearFailure();
      setValue(value);
    };
  }

  function pressKey(key: KeypadKey): void {
    const nextEntry = applyPriceKey(entry, key);
    if (nextEntry) {
      setEntry(nextEntry);
    } else {
      setInputError(
        entry.mode === 'percent'
          ? 'The most is 100% off.'
          : `The most is ${money.format(MAX_AMOUNT)}.`,
      );
    }
  }

  function submitChange(): void {
    if (unitPrice === null) {
      setInputError('Enter the new price.');
    } else if (reason === null) {
      setInputError('Choose a reason.');
    } else {
      setInputError(undefined);
      change.runAction({ lineId: line.id, unitPrice, reason, scope });
    }
  }

  return {
    entry,
    unitPrice,
    scope,
    reason,
    needsManager:
      !isManager && unitPrice !== null && needsPriceApproval(listPrice, unitPrice, storeProfile),
    isBusy: change.isBusy,
    errorMessage: inputError ?? change.failure?.message,
    setEntry: withErrorReset(setEntry),
    setScope: withErrorReset(setScope),
    setReason: withErrorReset(setReason),
    pressKey: withErrorReset(pressKey),
    submit: submitChange,
  };
}
