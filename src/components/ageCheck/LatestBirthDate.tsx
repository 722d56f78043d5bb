import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectLatestBirthDate } from '../../store/selectors/lineSelectors';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/formatTime';
import { AmountDisplay } from '../ui/AmountDisplay';

export function LatestBirthDate({ age }: { age: number }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const birthDate = useAppSelector(state => selectLatestBirthDate(state, age));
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
