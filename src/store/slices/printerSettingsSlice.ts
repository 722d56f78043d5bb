import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { printerConfigSchema, type PrinterConfig } from '../../domain/setup/printerConfig';
import { storeDataCleared } from '../actions';

export const printerSettingsStateSchema = z.object({
  /** Null until a manager saves settings. */
  config: printerConfigSchema.nullable(),
});

const initialState: z.infer<typeof printerSettingsStateSchema> = { config: null };

const printerSettingsSlice = createSlice({
  name: 'printerSettings',
  initialState,
  reducers: {
    printerSettingsSaved(state, { payload }: PayloadAction<PrinterConfig>) {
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
