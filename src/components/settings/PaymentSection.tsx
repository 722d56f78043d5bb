import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import {
  defaultPaymentMethodSelected,
  selectDefaultPaymentMethod,
} from '../../store/slices/displaySettingsSlice';
import { TENDER_METHODS } from '../payment/tenderMethods';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const OPTIONS = [TENDER_METHODS.cash, TENDER_METHODS.card];

export function PaymentSection(): ReactElement {
  const dispatch = useAppDispatch();
  const method = useAppSelector(selectDefaultPaymentMethod);
  return (
    <>
      <SectionHeading title="Payment opens on" />
      <Card>
        <SegmentedControl
          label="Payment opens on"
          options={OPTIONS}
          value={method}
          onChange={value => dispatch(defaultPaymentMethodSelected(value))}
        />
        <Text variant="caption" color="textSecondary">
          Applies at once. A sale paid this way takes two taps.
        </Text>
      </Card>
    </>
  );
}
