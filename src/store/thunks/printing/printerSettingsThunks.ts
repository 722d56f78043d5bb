import type { PrinterSettings } from '../../../domain/setup/printerSettings';
import { SUCCESS, type Result } from '../../../utils/result';
import {
  printerSettingsSaved,
  selectSavedPrinterConfig,
  type SavedPrinterConfig,
} from '../../slices/printerSettingsSlice';
import type { AppThunk } from '../../types';
import { STORAGE_FAILED } from '../failures';

/** `config` stays in effect only if it is stored. */
function storePrinterConfig(config: SavedPrinterConfig): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const previousConfig = selectSavedPrinterConfig(getState());
    dispatch(printerSettingsSaved(config));
    if (await persistence.save()) {
      return SUCCESS;
    }
    dispatch(printerSettingsSaved(previousConfig));
    // The failed write may be another slice's, in which case storage has the new settings.
    await persistence.save();
    return STORAGE_FAILED;
  };
}

export function savePrinterSettings(settings: PrinterSettings): AppThunk<Promise<Result>> {
  return storePrinterConfig(settings);
}

/** Leaves this device without a printer, even if the server names a default one. */
export function removePrinter(): AppThunk<Promise<Result>> {
  return storePrinterConfig('removed');
}
