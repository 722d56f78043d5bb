import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { DiscardChangesGuard } from '../components/forms/DiscardChangesGuard';
import { Columns, TWO_COLUMN_MAX_WIDTH } from '../components/layout/Columns';
import { PrinterSection } from '../components/settings/PrinterSection';
import { ServerSection } from '../components/settings/ServerSection';
import { StatusBanner } from '../components/status/StatusBanner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ErrorText } from '../components/ui/ErrorText';
import { Header } from '../components/ui/Header';
import { Icon } from '../components/ui/Icon';
import { IconTile } from '../components/ui/IconTile';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { showToast } from '../components/ui/showToast';
import type { PrinterConfig } from '../domain/setup/printerConfig';
import { useAppDispatch } from '../hooks/app/reduxHooks';
import { useAsyncAction } from '../hooks/app/useAsyncAction';
import { getPrinterFormValues } from '../hooks/setup/setupFormSchemas';
import { usePrinterForm } from '../hooks/setup/usePrinterForm';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { savePrinterSettings } from '../store/thunks/printThunks';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { isLandscape } = useLayout();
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
      contentStyle={isLandscape && styles.wide}
      footer={
        <>
          <ErrorText message={saving.failure?.message} align="center" />
          <Button
            label="Save"
            busy={saving.isBusy}
            onPress={form.handleSubmit(printerConfig => saving.runAction(printerConfig))}
          />
        </>
      }
    >
      <Columns
        isSideBySide={isLandscape}
        first={<PrinterSection form={form} />}
        second={
          <>
            <ServerSection />
            <Card variant="list">
              <ListRow
                aria-label="Diagnostics"
                title="Diagnostics"
                subtitle="Recent errors on this device"
                leading={<IconTile icon={Activity} />}
                trailing={<Icon icon={ChevronRight} color="textSecondary" />}
                onPress={() => navigation.navigate('Diagnostics')}
              />
            </Card>
          </>
        }
      />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        isSaving={saving.isBusy}
        title="Discard your changes?"
        message="The printer settings are not saved yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ wide: { maxWidth: TWO_COLUMN_MAX_WIDTH } });
