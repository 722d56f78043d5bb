import type { DeviceAdapters } from '../types';
import { appearanceAdapter } from './appearance';
import { cameraAdapter } from './camera';
import { deviceInfoAdapter } from './deviceInfo';
import { hapticsAdapter } from './haptics';
import { createNetworkAdapter } from './network';
import { secureStorageAdapter } from './secureStorage';
import { createSoundAdapter } from './sound';
import { storageAdapter } from './storage';
import { tcpAdapter } from './tcp';

export function createNativeAdapters(): DeviceAdapters {
  return {
    storage: storageAdapter,
    secureStorage: secureStorageAdapter,
    tcp: tcpAdapter,
    camera: cameraAdapter,
    network: createNetworkAdapter(),
    deviceInfo: deviceInfoAdapter,
    sound: createSoundAdapter(),
    haptics: hapticsAdapter,
    appearance: appearanceAdapter,
  };
}
