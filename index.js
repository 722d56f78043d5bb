import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { App } from './src/App';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
