import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tender } from '../../domain/payment/tender';
import type { AppearanceSetting } from '../../domain/setup/appearanceSetting';

interface DisplaySettingsState {
  appearance: AppearanceSetting;
  /** The method that Payment opens on. */
  defaultPaymentMethod: Tender['method'];
}

/** These belong to the device, so unpairing keeps them. */
const initialState: DisplaySettingsState = { appearance: 'system', defaultPaymentMethod: 'cash' };

const displaySettingsSlice = createSlice({
  name: 'displaySettings',
  initialState,
  reducers: {
    appearanceSelected(state, { payload }: PayloadAction<AppearanceSetting>) {
      state.appearance = payload;
    },
    defaultPaymentMethodSelected(state, { payload }: PayloadAction<Tender['method']>) {
      state.defaultPaymentMethod = payload;
    },
  },
  selectors: {
    selectAppearanceSetting: state => state.appearance,
    selectDefaultPaymentMethod: state => state.defaultPaymentMethod,
  },
});

export const displaySettingsReducer = displaySettingsSlice.reducer;
export const { appearanceSelected, defaultPaymentMethodSelected } = displaySettingsSlice.actions;
export const { selectAppearanceSetting, selectDefaultPaymentMethod } =
  displaySettingsSlice.selectors;
