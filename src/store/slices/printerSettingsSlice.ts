import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrinterSettings } from '../../domain/setup/printerSettings';
import { storeDataCleared } from '../actions';

/** Null until a manager saves or removes a printer, which leaves the server's default in use. */
export type SavedPrinterConfig = PrinterSettings | 'removed' | null;

const initialState: { config: SavedPrinterConfig } = { config: null };

const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    printerSettingsSaved(state, { payload }: PayloadAction<SavedPrinterConfig>) {
      state.config = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: { selectSavedPrinterConfig: state => state.config },
});

export const printerSettingsReducer = printerSettingsSlice.reducer;
export const { printerSettingsSaved } = printerSettingsSlice.actions;
export const { selectSavedPrinterConfig } = printerSettingsSlice.selectors;
