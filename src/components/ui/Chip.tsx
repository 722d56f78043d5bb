import type { ReactElement } from 'react';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text weight="medium" color={isSelected ? 'surface' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
