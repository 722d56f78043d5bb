import { createSelector } from '@reduxjs/toolkit';
import { selectCategories } from '../../store/slices/productsSlice';
import { tones, type ColorPair } from '../../theme';
import { useAppSelector } from '../app/reduxHooks';
import { assignCategoryTones } from './assignCategoryTones';

export const selectTonesByCategory = createSelector([selectCategories], assignCategoryTones);

/** Returns the colors of `category`. Without one, or without an active product in it, they are neutral. */
export function useCategoryTone(category: string | null | undefined): ColorPair {
  return useAppSelector(state => selectTonesByCategory(state).get(category ?? '') ?? tones.neutral);
}
