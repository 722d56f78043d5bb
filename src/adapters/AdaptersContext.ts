import { createContext, useContext } from 'react';
import type { DeviceAdapters } from './types';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters must be called inside an AdaptersContext provider');
  }
  return adapters;
}
