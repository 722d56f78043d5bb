import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { NewCustomerForm } from '../../hooks/customer/useNewCustomerForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { sizes, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { ControlledTextField } from '../ui/ControlledTextField';
import { IconButton } from '../ui/IconButton';

/** The fields of New customer. They share a row on a phone in landscape, to leave room for a notice. */
export function NewCustomerCard({ form }: { form: NewCustomerForm }): ReactElement {
  const navigation = useAppNavigation();
  const { isPhoneLandscape } = useLayout();
  const { control, isBusy, focusField } = form;
  const fieldProps = {
    control,
    editable: !isBusy,
    containerStyle: isPhoneLandscape && styles.column,
  };
  return (
    <Card style={[styles.card, isPhoneLandscape && styles.row]}>
      <ControlledTextField
        {...fieldProps}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('phone')}
      />
      <ControlledTextField
        {...fieldProps}
        name="phone"
        label="Phone"
        inputMode="tel"
        returnKeyType="done"
      />
      <ControlledTextField
        {...fieldProps}
        name="cardNumber"
        label="Card number (optional)"
        placeholder="Scan or type"
        autoCapitalize="characters"
        returnKeyType="done"
        trailing={
          <IconButton
            icon={ScanBarcode}
            iconSize={sizes.iconSmall}
            color="accentText"
            label="Scan card with camera"
            disabled={isBusy}
            onPress={() => navigation.navigate('Scanner', { returnTo: 'NewCustomer' })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
