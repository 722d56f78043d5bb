import { createSelector } from '@reduxjs/toolkit';
import { parseNetworkAddress } from '../../domain/setup/networkAddress';
import {
  createPrinterSettings,
  formatPrinterAddress,
  type PrinterSettings,
} from '../../domain/setup/printerSettings';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectSavedPrinterConfig } from '../slices/printerSettingsSlice';
import { selectLastPrinterStatus, type PrintOutcome } from '../slices/printerSlice';
import type { RootState } from '../types';

export type PrinterState = ReturnType<typeof selectLastPrinterStatus> | 'not_set_up';

const selectDefaultSettings = createSelector(
  [(state: RootState) => selectStoreProfile(state)?.defaultPrinter],
  defaultPrinter => (defaultPrinter ? createPrinterSettings(defaultPrinter) : null),
);

/** The saved printer, or else the server's default. Null unless it is on the store's network. */
export const selectPrinterConfig = createSelector(
  [(state: RootState) => selectSavedPrinterConfig(state) ?? selectDefaultSettings(state)],
  (config): PrinterSettings | null => {
    if (config === null || config === 'removed') {
      return null;
    }
    const address = parseNetworkAddress(config.ip, String(config.port));
    return address.ok ? { ...config, ip: address.value.host, port: address.value.port } : null;
  },
);

export function selectIsPrinterInUse(state: RootState, address: string): boolean {
  const config = selectPrinterConfig(state);
  return config !== null && formatPrinterAddress(config) === address;
}

export function selectIsPrintingOnRequest(state: RootState): boolean {
  return selectPrinterConfig(state)?.receiptPrinting === 'on_request';
}

export function selectPrinterState(state: RootState): PrinterState {
  return selectPrinterConfig(state) === null ? 'not_set_up' : selectLastPrinterStatus(state);
}

/** What now prevents a job that ended with `jobStatus`, or `ready` once the printer has recovered. */
export function selectFailureCause(
  state: RootState,
  jobStatus: PrintOutcome['printerStatus'],
): PrintOutcome['printerStatus'] {
  const printerState = selectPrinterState(state);
  const isAppFault = jobStatus === 'storage_failed' || jobStatus === 'encoding_failed';
  return isAppFault || printerState === 'checking' || printerState === 'printing'
    ? jobStatus
    : printerState;
}
