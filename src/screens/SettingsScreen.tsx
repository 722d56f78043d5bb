import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardChangesGuard } from '../components/settings/DiscardChangesGuard';
import { PrinterSection } from '../components/settings/PrinterSection';
import { ServerSection } from '../components/settings/ServerSection';
import { StatusBanner } from '../components/status/StatusBanner';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { showToast } from '../components/ui/showToast';
import type { PrinterConfig } from '../domain/printerConfig';
import { getPrinterFormValues } from '../domain/setupForms';
import { useAppDispatch } from '../hooks/storeHooks';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePrinterForm } from '../hooks/usePrinterForm';
import type { ScreenProps } from '../navigation/types';
import { savePrinterSettings } from '../store/thunks/printThunks';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = usePrinterForm();
  const saving = useAsyncAction(async (printerConfig: PrinterConfig) => {
    Keyboard.dismiss();
    const result = await dispatch(savePrinterSettings(printerConfig));
    if (result.ok) {
      form.reset(getPrinterFormValues(printerConfig));
      showToast({ message: 'Settings saved' });
    }
    return result;
  });

  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      banner={<StatusBanner offlineMessage="You can still change the printer settings." />}
      footer={
        <>
          <ErrorText message={saving.failure?.message} align="center" />
          <Button
            label="Save"
            busy={saving.isBusy}
            onPress={form.handleSubmit(printerConfig => saving.run(printerConfig))}
          />
        </>
      }
    >
      <PrinterSection form={form} />
      <ServerSection />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
