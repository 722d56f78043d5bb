import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Customer, CustomerEnrollment } from '../../domain/customer/customer';
import { filterByCardNumber } from '../../domain/customer/customerCard';
import {
  enrollCustomer,
  type EnrollmentOutcome,
} from '../../store/thunks/customer/enrollmentThunks';
import { attachCustomer } from '../../store/thunks/customer/loyaltyThunks';
import { createId } from '../../utils/createId';
import type { Failure, Result } from '../../utils/result';
import { useAppDispatch } from '../app/reduxHooks';
import { useAsyncAction } from '../app/useAsyncAction';
import {
  getInitialFields,
  newCustomerFormSchema,
  type NewCustomerFields,
} from './newCustomerFormSchema';
import { useExistingCustomer } from './useExistingCustomer';

/** A customer who has what was typed, and whether that is their card or their phone number. */
interface ExistingCustomer {
  customer: Customer;
  hasCard: boolean;
}

export interface NewCustomerForm {
  control: Control<NewCustomerFields, unknown, CustomerEnrollment>;
  isDirty: boolean;
  isBusy: boolean;
  /** A customer is attached, so the form can close. */
  isFinished: boolean;
  failure: Failure | null;
  existing: ExistingCustomer | null;
  focusField(name: keyof NewCustomerFields): void;
  setCardNumber(cardNumber: string): void;
  attachExisting(customer: Customer): Result;
  submit(): void;
}

export function useNewCustomerForm(searchQuery: string): NewCustomerForm {
  const dispatch = useAppDispatch();
  const { control, formState, setValue, setFocus, handleSubmit } = useForm({
    resolver: zodResolver(newCustomerFormSchema),
    defaultValues: getInitialFields(searchQuery),
  });
  const [phone, cardNumber] = useWatch({ control, name: ['phone', 'cardNumber'] });
  const [isFinished, setIsFinished] = useState(false);
  const [request, setRequest] = useState<{ id: string; enrollment: CustomerEnrollment } | null>(
    null,
  );
  const [returned, setReturned] = useState<{
    customer: Customer;
    phone: string;
    cardNumber: string;
  } | null>(null);

  const foundCustomer = useExistingCustomer(phone, cardNumber);
  const isReturnedCurrent = returned?.phone === phone && returned.cardNumber === cardNumber;
  const customer = isReturnedCurrent ? returned.customer : foundCustomer;

  /** The same details keep their id. Corrected ones get another, or the server would ignore them. */
  function sendEnrollment(enrollment: CustomerEnrollment): Promise<Result<EnrollmentOutcome>> {
    const id = request && shallowEqual(request.enrollment, enrollment) ? request.id : createId();
    setRequest({ id, enrollment });
    return dispatch(enrollCustomer(id, enrollment));
  }

  const sending = useAsyncAction(sendEnrollment, outcome =>
    outcome.isExisting
      ? setReturned({ customer: outcome.customer, phone, cardNumber })
      : setIsFinished(true),
  );
  const isBusy = sending.isBusy || isFinished;

  return {
    control,
    isDirty: formState.isDirty,
    isBusy,
    isFinished,
    failure: sending.failure,
    // While sending, a search can find the customer who is being created.
    existing:
      customer && !isBusy
        ? { customer, hasCard: filterByCardNumber([customer], cardNumber).length > 0 }
        : null,
    focusField: setFocus,
    setCardNumber: value =>
      setValue('cardNumber', value, { shouldDirty: true, shouldValidate: true }),
    attachExisting(existingCustomer) {
      const result = dispatch(attachCustomer(existingCustomer));
      setIsFinished(result.ok);
      return result;
    },
    submit: handleSubmit(enrollment => {
      // The keyboard would cover the offer of an existing customer.
      Keyboard.dismiss();
      return sending.runAction(enrollment);
    }),
  };
}
