import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import { storeDataCleared } from '../actions';

/** `config` is null until a manager saves settings. */
const initialState: { config: PrinterConfig | null } = { config: null };

const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    printerSettingsSaved(state, { payload }: PayloadAction<PrinterConfig | null>) {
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
