import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { NewCustomerForm } from '../../hooks/customer/useNewCustomerForm';
import { sizes, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { ControlledTextField } from '../ui/ControlledTextField';
import { IconButton } from '../ui/IconButton';

/** The fields of New customer. */
export function NewCustomerCard({ form }: { form: NewCustomerForm }): ReactElement {
  const navigation = useAppNavigation();
  const { control, isBusy, focusField } = form;
  return (
    <Card style={styles.card}>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        editable={!isBusy}
        onSubmitEditing={() => focusField('phone')}
      />
      <ControlledTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        returnKeyType="done"
        editable={!isBusy}
      />
      <ControlledTextField
        control={control}
        name="cardNumber"
        label="Card number (optional)"
        placeholder="Scan or type"
        autoCapitalize="characters"
        returnKeyType="done"
        editable={!isBusy}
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

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
