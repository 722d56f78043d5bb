import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of tinted buttons, such as quick cash amounts. */
export function ChoiceButtons<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, disabled && styles.disabled]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.button, isSelected && styles.selected]}
          >
            <Text
              weight="semibold"
              color={isSelected ? 'onFill' : 'accentText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  disabled: { opacity: 0.5 },
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  selected: { backgroundColor: colors.accentFill },
}));
