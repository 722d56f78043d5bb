import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkAdapter, NetworkType } from '../types';

const NETWORK_TYPES: Partial<Record<NetInfoStateType, NetworkType>> = {
  [NetInfoStateType.wifi]: 'wifi',
  [NetInfoStateType.ethernet]: 'ethernet',
  [NetInfoStateType.cellular]: 'cellular',
  [NetInfoStateType.none]: 'none',
};

export function createNetworkAdapter(): NetworkAdapter {
  // By default netinfo polls a Google server on iOS. This must precede every other netinfo call,
  // and any later configure call would restore the default.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async getNetworkType() {
      // fetch() returns a cached state, which misses changes made while the app was suspended.
      const state = await NetInfo.refresh();
      return NETWORK_TYPES[state.type] ?? 'other';
    },
  };
}
