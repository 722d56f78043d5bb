import { Linking } from 'react-native';
import { App } from '../../src/App';
import { showToast } from '../../src/components/ui/showToast';
import { browserAdapters } from './browserAdapters';
import { appConfig } from './previewOptions';
import { renderPage } from './renderPage';

// react-native-web does not implement openSettings.
Linking.openSettings = async () =>
  showToast({ tone: 'info', message: 'On a device, this opens the system settings.' });

renderPage(<App adapters={browserAdapters} config={appConfig} />);
