import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, shadows, sizes, spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value: optionValue, label: optionLabel, icon }) => {
        const isSelected = optionValue === value;
        const color = isSelected && !disabled ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.raised]}
          >
            {icon && <Icon icon={icon} color={color} />}
            <Text weight={isSelected ? 'semibold' : 'medium'} color={color}>
              {optionLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  raised: { backgroundColor: colors.raisedSurface, boxShadow: shadows.raised },
}));
