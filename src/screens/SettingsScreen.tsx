import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { DiscardChangesGuard } from '../components/forms/DiscardChangesGuard';
import { Columns, TWO_COLUMN_MAX_WIDTH } from '../components/layout/Columns';
import { Panes } from '../components/layout/Panes';
import { AfterSaleSection } from '../components/settings/AfterSaleSection';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { PaymentSection } from '../components/settings/PaymentSection';
import { PrinterSection } from '../components/settings/PrinterSection';
import { ServerSection } from '../components/settings/ServerSection';
import { StatusBanner } from '../components/status/StatusBanner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ErrorText } from '../components/ui/ErrorText';
import { Footer } from '../components/ui/Footer';
import { Header } from '../components/ui/Header';
import { Icon } from '../components/ui/Icon';
import { IconTile } from '../components/ui/IconTile';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScrollArea } from '../components/ui/ScrollArea';
import { showToast } from '../components/ui/showToast';
import type { PrinterSettings } from '../domain/setup/printerSettings';
import { useAppDispatch } from '../hooks/app/reduxHooks';
import { useAsyncAction } from '../hooks/app/useAsyncAction';
import { getPrinterFormValues } from '../hooks/setup/setupFormSchemas';
import { usePrinterForm } from '../hooks/setup/usePrinterForm';
import { useBottomInset } from '../hooks/ui/useBottomInset';
import { useEdgeToEdgeStyle } from '../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { savePrinterSettings } from '../store/thunks/printing/printerSettingsThunks';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { isLandscape, isTablet, isTwoPane } = useLayout();
  const isWide = isLandscape || isTablet;
  const paddingBottom = useBottomInset();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const form = usePrinterForm();
  const saving = useAsyncAction(async (settings: PrinterSettings) => {
    Keyboard.dismiss();
    const result = await dispatch(savePrinterSettings(settings));
    if (result.ok) {
      form.reset(getPrinterFormValues(settings));
      showToast({ message: 'Settings saved' });
    }
    return result;
  });

  const deviceSections = (
    <>
      <PaymentSection />
      <AppearanceSection />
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
  );

  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      banner={<StatusBanner offlineMessage="You can still change the printer settings." />}
      layout="full"
    >
      <Panes sidePane={<ScrollArea contentStyle={{ paddingBottom }}>{deviceSections}</ScrollArea>}>
        <ScrollArea hasTextField contentStyle={isWide && styles.wide}>
          <Columns
            isSideBySide={isLandscape && !isTwoPane}
            first={
              <>
                <PrinterSection form={form} />
                <AfterSaleSection form={form} />
              </>
            }
            second={!isTwoPane && deviceSections}
          />
        </ScrollArea>
        <Footer isFullWidth={isWide} style={!isTwoPane && edgeToEdgeStyle}>
          <ErrorText message={saving.failure?.message} align="center" />
          <Button
            label="Save"
            busy={saving.isBusy}
            onPress={form.handleSubmit(settings => saving.runAction(settings))}
          />
        </Footer>
      </Panes>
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
