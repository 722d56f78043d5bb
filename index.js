import cloneValue from '@ungap/structured-clone';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { App } from './src/App';

// The receipt encoder calls structuredClone, which React Native lacks. The polyfill delegates to
// an existing global, so overwriting one would recurse without end.
globalThis.structuredClone ??= cloneValue;

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
