import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { Customer } from '../../domain/customer/customer';
import { findTrailingNumber } from '../../domain/scanning/extractScan';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useCardLookup } from '../../hooks/customer/useCardLookup';
import { useHardwareScan } from '../../hooks/scanning/useHardwareScan';
import { attachCustomer } from '../../store/thunks/loyaltyThunks';
import { signalScan } from '../../store/thunks/scanThunks';
import type { Result } from '../../utils/result';
import { showFailure } from '../ui/showFailure';

interface CustomerEntry {
  /** The field is uncontrolled, because React Native drops `value` updates during a scan. */
  inputRef: RefObject<TextInput | null>;
  /** The field's text, trimmed. */
  query: string;
  isLookingUpCard: boolean;
  changeText(text: string): void;
  clearText(): void;
  submitText(text: string): void;
  selectCustomer(customer: Customer): void;
}

/** The three ways to attach a customer: a search result, a scanned card and a typed card. */
export function useCustomerEntry(): CustomerEntry {
  const dispatch = useAppDispatch();
  const { attachByCard, isBusy } = useCardLookup();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');

  function clearText(): void {
    inputRef.current?.clear();
    setQuery('');
  }

  useHardwareScan(async scan => {
    clearText();
    const result = await attachByCard(scan);
    dispatch(signalScan(result.ok));
    showFailure(result);
  });

  /** A scanner appends to whatever the cashier had typed, so the card may be a suffix. */
  async function attachByTypedText(text: string): Promise<Result> {
    const result = await attachByCard(text);
    const suffix = /^\D+\d+$/.test(text) ? findTrailingNumber(text) : undefined;
    return !result.ok && result.error.code === 'unknown_card' && suffix
      ? attachByCard(suffix)
      : result;
  }

  async function submitText(text: string): Promise<void> {
    if (text.trim() === '') {
      return;
    }
    // The search state under the field explains a failure, and its results are not one.
    const result = await attachByTypedText(text);
    if (result.ok || result.error.code !== 'ambiguous_card') {
      dispatch(signalScan(result.ok));
    }
    if (result.ok) {
      clearText();
    }
  }

  function selectCustomer(customer: Customer): void {
    showFailure(dispatch(attachCustomer(customer)));
    clearText();
    inputRef.current?.blur();
  }

  return {
    inputRef,
    query,
    isLookingUpCard: isBusy,
    changeText: text => setQuery(text.trim()),
    clearText,
    submitText,
    selectCustomer,
  };
}
