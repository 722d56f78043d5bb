import { getDeviceName, isTablet } from 'react-native-device-info';
import type { DeviceInfoAdapter } from '../types';

export const deviceInfoAdapter: DeviceInfoAdapter = { getDeviceName, isTablet };
