import { selectLocale } from '../../store/slices/catalogSlice';
import type { Locale } from '../../utils/locale';
import { useAppSelector } from './reduxHooks';

/** The store's notation for amounts, numbers, dates and times. */
export function useLocale(): Locale {
  return useAppSelector(selectLocale);
}
