import type { PrinterSettings } from '../../../domain/setup/printerSettings';
import { SUCCESS, type Result } from '../../../utils/result';
import {
  printerSettingsSaved,
  selectSavedPrinterSettings,
  type SavedPrinterSettings,
} from '../../slices/printerSettingsSlice';
import type { AppThunk } from '../../types';
import { STORAGE_FAILED } from '../failures';

/** `settings` stays in effect only if it is stored. */
function storePrinterSettings(settings: SavedPrinterSettings): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const previousSettings = selectSavedPrinterSettings(getState());
    dispatch(printerSettingsSaved(settings));
    if (await persistence.save()) {
      return SUCCESS;
    }
    dispatch(printerSettingsSaved(previousSettings));
    // The failed write may be another slice's, in which case storage has the new settings.
    await persistence.save();
    return STORAGE_FAILED;
  };
}

export function savePrinterSettings(settings: PrinterSettings): AppThunk<Promise<Result>> {
  return storePrinterSettings(settings);
}

/** Leaves this device without a printer, even if the server names a default one. */
export function removePrinter(): AppThunk<Promise<Result>> {
  return storePrinterSettings('removed');
}
