import type {
  AppearanceAdapter,
  DeviceAdapters,
  DeviceInfoAdapter,
  HapticName,
  HapticsAdapter,
  NetworkAdapter,
  NetworkType,
  SoundAdapter,
  SoundName,
} from '../../src/adapters/types';
import type { AppearanceSetting } from '../../src/domain/setup/appearanceSetting';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createNodeTcpAdapter } from './nodeTcp';

export interface FakeAdapters extends DeviceAdapters {
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  camera: FakeCamera;
  network: NetworkAdapter & { networkType: NetworkType };
  deviceInfo: DeviceInfoAdapter & { deviceType: 'phone' | 'tablet' };
  sound: SoundAdapter & { playedSounds: SoundName[] };
  haptics: HapticsAdapter & { triggeredHaptics: HapticName[] };
  appearance: AppearanceAdapter & { setting: AppearanceSetting };
}

/** An in-memory phone on Wi-Fi with real TCP, for Node. Assign to its fields to change it. */
export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  const network: FakeAdapters['network'] = {
    networkType: 'wifi',
    getNetworkType: async () => network.networkType,
  };
  const deviceInfo: FakeAdapters['deviceInfo'] = {
    deviceType: 'phone',
    getDeviceName: async () => 'Front counter',
    isTablet: () => deviceInfo.deviceType === 'tablet',
  };
  const sound: FakeAdapters['sound'] = {
    playedSounds: [],
    playSound: name => sound.playedSounds.push(name),
  };
  const haptics: FakeAdapters['haptics'] = {
    triggeredHaptics: [],
    triggerHaptic: name => haptics.triggeredHaptics.push(name),
  };
  const appearance: FakeAdapters['appearance'] = {
    setting: 'system',
    applySetting(setting) {
      appearance.setting = setting;
    },
  };

  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    tcp: createNodeTcpAdapter(),
    camera: createFakeCamera(),
    network,
    deviceInfo,
    sound,
    haptics,
    appearance,
    ...overrides,
  };
}
