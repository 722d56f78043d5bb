import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  defaultPaymentMethodSelected,
  selectDefaultPaymentMethod,
} from '../../store/slices/displaySettingsSlice';
import { TENDER_METHOD_OPTIONS } from '../payment/tenderMethods';
import { ChoiceSection } from './ChoiceSection';

export function PaymentSection(): ReactElement {
  const dispatch = useAppDispatch();
  const method = useAppSelector(selectDefaultPaymentMethod);
  return (
    <ChoiceSection
      label="Payment opens on"
      options={TENDER_METHOD_OPTIONS}
      value={method}
      onChange={value => dispatch(defaultPaymentMethodSelected(value))}
      caption="Applies at once. A sale paid this way takes two taps."
    />
  );
}
