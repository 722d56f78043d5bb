import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppearanceSetting } from '../../domain/setup/appearanceSetting';

/** These belong to the device, so unpairing keeps them. */
const initialState: { appearance: AppearanceSetting } = { appearance: 'system' };

const displaySettingsSlice = createSlice({
  name: 'displaySettings',
  initialState,
  reducers: {
    appearanceSelected(state, { payload }: PayloadAction<AppearanceSetting>) {
      state.appearance = payload;
    },
  },
  selectors: { selectAppearanceSetting: state => state.appearance },
});

export const displaySettingsReducer = displaySettingsSlice.reducer;
export const { appearanceSelected } = displaySettingsSlice.actions;
export const { selectAppearanceSetting } = displaySettingsSlice.selectors;
