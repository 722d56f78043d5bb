import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrinterSettings } from '../../domain/setup/printerSettings';
import { storeDataCleared } from '../actions';

/** Null until a manager saves or removes a printer, which leaves the server's default in use. */
export type SavedPrinterSettings = PrinterSettings | 'removed' | null;

const initialState: { config: SavedPrinterSettings } = { config: null };

const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    printerSettingsSaved(state, { payload }: PayloadAction<SavedPrinterSettings>) {
      state.config = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: { selectSavedPrinterSettings: state => state.config },
});

export const printerSettingsReducer = printerSettingsSlice.reducer;
export const { printerSettingsSaved } = printerSettingsSlice.actions;
export const { selectSavedPrinterSettings } = printerSettingsSlice.selectors;
