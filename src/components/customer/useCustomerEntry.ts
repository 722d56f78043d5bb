import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Customer } from '../../domain/customer/customer';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useScanBesideCart } from '../scanner/useScanBesideCart';
import { selectPendingBarcodes } from '../../store/slices/cartFeedbackSlice';
import { attachCustomerByCard } from '../../store/thunks/customer/customerCardThunks';
import { attachCustomer } from '../../store/thunks/customer/loyaltyThunks';
import { showFailure } from '../ui/showFailure';

interface CustomerEntry {
  text: string;
  isLookingUpCard: boolean;
  changeText(text: string): void;
  clearText(): void;
  submitText(): void;
  selectCustomer(customer: Customer): void;
}

/** The three ways to attach a customer: a search result, a scanned card and a typed card. */
export function useCustomerEntry(): CustomerEntry {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const isLookingUpCard = useAppSelector(state => selectPendingBarcodes(state).length > 0);

  function clearText(): void {
    setText('');
  }

  function showCustomer(): void {
    clearText();
    Keyboard.dismiss();
  }

  useScanBesideCart({ expected: 'customer', onCustomer: showCustomer });

  async function submitText(): Promise<void> {
    // The search results under the field explain a failure.
    if (text.trim() !== '' && (await dispatch(attachCustomerByCard(text))).ok) {
      clearText();
    }
  }

  function selectCustomer(customer: Customer): void {
    showFailure(dispatch(attachCustomer(customer)));
    showCustomer();
  }

  return { text, isLookingUpCard, changeText: setText, clearText, submitText, selectCustomer };
}
