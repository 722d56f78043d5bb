import { createSelector } from '@reduxjs/toolkit';
import { parseNetworkAddress } from '../../domain/setup/networkAddress';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectSavedPrinterConfig } from '../slices/printerSettingsSlice';
import { selectLastPrinterStatus } from '../slices/printerSlice';
import type { RootState } from '../types';

export type PrinterState = ReturnType<typeof selectLastPrinterStatus> | 'not_set_up';

/** The saved printer, or else the server's default. Null unless it is on the store's network. */
export const selectPrinterConfig = createSelector(
  [
    (state: RootState) =>
      selectSavedPrinterConfig(state) ?? selectStoreProfile(state)?.defaultPrinter,
  ],
  (config): PrinterConfig | null => {
    const address = config && parseNetworkAddress(config.ip, String(config.port));
    return config && address?.ok
      ? { ...config, ip: address.value.host, port: address.value.port }
      : null;
  },
);

export function selectPrinterState(state: RootState): PrinterState {
  return selectPrinterConfig(state) === null ? 'not_set_up' : selectLastPrinterStatus(state);
}
