import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { AddressFieldValues } from '../../hooks/setup/setupFormSchemas';
import { spacing } from '../../theme';
import { ErrorText } from '../ui/ErrorText';
import { TextField } from '../ui/TextField';

interface AddressFieldsProps {
  hostLabel: string;
  hostPlaceholder: string;
  /** Called by the keyboard's return key. */
  onSubmitEditing?: () => void;
}

/** The host and port of the `address` field of the surrounding FormProvider. */
export function AddressFields({
  hostLabel,
  hostPlaceholder,
  onSubmitEditing,
}: AddressFieldsProps): ReactElement {
  const { control } = useFormContext<{ address: AddressFieldValues }>();
  // The two are parsed together, so a change to one can fix the error of the other.
  const host = useController({ control, name: 'address.host', rules: { deps: 'address.port' } });
  const port = useController({ control, name: 'address.port', rules: { deps: 'address.host' } });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          ref={host.field.ref}
          label={hostLabel}
          placeholder={hostPlaceholder}
          value={host.field.value}
          isInvalid={host.fieldState.invalid}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType={onSubmitEditing ? 'next' : 'done'}
          onChangeText={host.field.onChange}
          onSubmitEditing={onSubmitEditing}
          containerStyle={styles.host}
        />
        <TextField
          ref={port.field.ref}
          label="Port"
          value={port.field.value}
          isInvalid={port.fieldState.invalid}
          keyboardType="number-pad"
          returnKeyType={onSubmitEditing ? 'next' : 'done'}
          onChangeText={port.field.onChange}
          onSubmitEditing={onSubmitEditing}
          containerStyle={styles.port}
        />
      </View>
      <ErrorText message={(host.fieldState.error ?? port.fieldState.error)?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  host: { flex: 1 },
  port: { width: 96 },
});
