import { createStore, del, get, set } from 'idb-keyval';
import scanFailureUrl from '../../assets/sounds/scan_failure.wav';
import scanSuccessUrl from '../../assets/sounds/scan_success.wav';
import type { DeviceAdapters, KeyValueStorage, SoundName } from '../../src/adapters/types';
import { bridgeTcp } from './bridgeTcp';
import { DATABASE_NAMES, OBJECT_STORE_NAME } from './databases';
import { PreviewCameraView } from './PreviewCameraView';
import { deviceOptions } from './previewOptions';

const TABLET_MIN_SHORTER_SIDE = 600;

/** One player for each sound, because Chromium refuses to create more than 1,000. */
const SOUNDS: Record<SoundName, HTMLAudioElement> = {
  scan_success: new Audio(scanSuccessUrl),
  scan_failure: new Audio(scanFailureUrl),
};

function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, OBJECT_STORE_NAME);
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
  };
}

function playSound(name: SoundName): void {
  SOUNDS[name].currentTime = 0;
  // Playback is refused on a machine without audio output, and before the first user gesture.
  SOUNDS[name].play().catch(error => console.info(`Cannot play ${name}`, error));
}

export const browserAdapters: DeviceAdapters = {
  storage: createIndexedDbStorage(DATABASE_NAMES.storage),
  secureStorage: createIndexedDbStorage(DATABASE_NAMES.secureStorage),
  tcp: bridgeTcp,
  camera: {
    requestPermission: async () => (deviceOptions.camera === 'denied' ? 'denied' : 'granted'),
    getCapabilities: () => (deviceOptions.camera === 'none' ? null : { hasTorch: true }),
    CameraView: PreviewCameraView,
  },
  network: { getNetworkType: async () => deviceOptions.network },
  deviceInfo: {
    getDeviceName: async () => 'Front counter',
    isTablet: () => Math.min(window.innerWidth, window.innerHeight) >= TABLET_MIN_SHORTER_SIDE,
  },
  sound: { playSound },
  // A desktop browser has no vibration motor.
  haptics: { triggerHaptic: () => {} },
  appearance: {
    applySetting(setting) {
      document.documentElement.style.colorScheme = setting === 'system' ? 'light dark' : setting;
    },
  },
};
