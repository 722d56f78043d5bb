import { createSelector } from '@reduxjs/toolkit';
import { parseNetworkAddress } from '../../domain/setup/networkAddress';
import {
  createPrinterSettings,
  formatPrinterAddress,
  type PrinterSettings,
} from '../../domain/setup/printerSettings';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectSavedPrinterSettings } from '../slices/printerSettingsSlice';
import { selectLastPrinterStatus, type PrintOutcome } from '../slices/printerSlice';
import type { RootState } from '../types';

export type PrinterState = ReturnType<typeof selectLastPrinterStatus> | 'not_set_up';

const selectDefaultSettings = createSelector(
  [(state: RootState) => selectStoreProfile(state)?.defaultPrinter],
  defaultPrinter => (defaultPrinter ? createPrinterSettings(defaultPrinter) : null),
);

/** The saved printer, or else the server's default. Null unless it is on the store's network. */
export const selectPrinterSettings = createSelector(
  [(state: RootState) => selectSavedPrinterSettings(state) ?? selectDefaultSettings(state)],
  (settings): PrinterSettings | null => {
    if (settings === null || settings === 'removed') {
      return null;
    }
    const address = parseNetworkAddress(settings.ip, String(settings.port));
    return address.ok ? { ...settings, ip: address.value.host, port: address.value.port } : null;
  },
);

export function selectHasPrinter(state: RootState): boolean {
  return selectPrinterSettings(state) !== null;
}

export function selectIsPrinterInUse(state: RootState, address: string): boolean {
  const settings = selectPrinterSettings(state);
  return settings !== null && formatPrinterAddress(settings) === address;
}

export function selectIsPrintingOnRequest(state: RootState): boolean {
  return selectPrinterSettings(state)?.receiptPrinting === 'on_request';
}

export function selectPrinterState(state: RootState): PrinterState {
  return selectPrinterSettings(state) === null ? 'not_set_up' : selectLastPrinterStatus(state);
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
