import type { ReactElement } from 'react';
import { getLatestBirthDate } from '../../domain/cart/ageCheck';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectServerTime } from '../../store/slices/connectionSlice';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/formatTime';
import { AmountDisplay } from '../ui/AmountDisplay';

/** Uses the server's date, and the device's only until the server has responded once. */
export function LatestBirthDate({ age }: { age: number }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const birthDate = useAppSelector(state =>
    getLatestBirthDate(age, selectServerTime(state) ?? new Date().toISOString()),
  );
  return (
    <AmountDisplay
      size="title"
      label="Born on or before"
      amount={formatDate(birthDate, locale)}
      style={styles.panel}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.controlSurface,
  },
}));
