import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AdaptersContext } from './adapters/AdaptersContext';
import type { DeviceAdapters } from './adapters/types';
import { InputTracker } from './components/auth/InputTracker';
import { HardwareScannerProvider } from './components/scanner/HardwareScannerProvider';
import { AppearanceProvider } from './components/settings/AppearanceProvider';
import { OverlayProvider } from './components/ui/OverlayProvider';
import { TapFilterProvider } from './components/ui/TapFilterProvider';
import { DEFAULT_CONFIG, type AppConfig } from './config';
import { ConfigContext } from './hooks/app/useConfig';
import { useRuntime } from './hooks/app/useRuntime';
import { ProductCacheContext } from './hooks/catalog/useProductSearcher';
import { AppearanceContext } from './hooks/ui/useTheme';
import { AppContent } from './navigation/AppContent';
import { LaunchScreen } from './screens/LaunchScreen';

interface AppProps {
  adapters: DeviceAdapters;
  config?: AppConfig;
}

export function App({ adapters, config = DEFAULT_CONFIG }: AppProps): ReactElement {
  const { runtime, restartRuntime } = useRuntime(adapters, config);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (runtime === null) {
    return (
      <AppearanceContext value={systemAppearance}>
        <LaunchScreen />
      </AppearanceContext>
    );
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ConfigContext value={config}>
              <Provider store={runtime.store}>
                <ProductCacheContext value={runtime.productCache}>
                  <AppearanceProvider systemAppearance={systemAppearance}>
                    <HardwareScannerProvider>
                      <TapFilterProvider>
                        <InputTracker>
                          <OverlayProvider>
                            <AppContent onRestart={restartRuntime} />
                          </OverlayProvider>
                        </InputTracker>
                      </TapFilterProvider>
                    </HardwareScannerProvider>
                  </AppearanceProvider>
                </ProductCacheContext>
              </Provider>
            </ConfigContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
