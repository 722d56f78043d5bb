import Delete from 'lucide-react-native/icons/delete';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const KEY_ROWS: Record<KeypadProps['variant'], KeypadKey[][]> = {
  pin: [...DIGIT_ROWS, ['clear', '0', 'backspace']],
  money: [...DIGIT_ROWS, ['00', '0', 'backspace']],
  price: [...DIGIT_ROWS, ['00', '0', 'backspace']],
  weight: [...DIGIT_ROWS, ['.', '0', 'backspace']],
};

const KEY_NAMES: Partial<Record<KeypadKey, string>> = {
  backspace: 'Backspace',
  '.': 'Decimal point',
};

interface KeypadProps {
  /** `money` suits the grey surface, and the others a white one. They differ in the key before 0. */
  variant: 'pin' | 'money' | 'price' | 'weight';
  /** The label of the `weight` variant's "." key. */
  decimalSeparator?: string;
  onKeyPress: (key: KeypadKey) => void;
  /**
   * `flexible` keys grow from 44 to 60 with the free height of a column, `fill` keys take all of
   * it, and `fixed` keys suit a parent that is sized by its content, such as a dialog.
   */
  sizing?: 'flexible' | 'fill' | 'fixed';
  disabled?: boolean;
}

export const Keypad = memo(
  ({
    variant,
    onKeyPress,
    sizing = 'flexible',
    disabled = false,
    decimalSeparator = '.',
  }: KeypadProps): ReactElement => {
    const styles = useStyles();
    // The keys share one, so that quick taps on both sides of the gap between two keys count.
    const repeatKey = useId();
    const { haptics } = useAdapters();
    const { isShort } = useLayout();

    function handleKeyPress(key: KeypadKey) {
      haptics.triggerHaptic('tap');
      onKeyPress(key);
    }

    return (
      <View
        style={[
          styles.keypad,
          sizing === 'fixed' && isShort ? styles.compact : styles[sizing],
          disabled && styles.disabled,
        ]}
      >
        {KEY_ROWS[variant].map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(key => (
              <Touchable
                key={key}
                aria-label={KEY_NAMES[key]}
                disabled={disabled}
                onPress={() => handleKeyPress(key)}
                repeatKey={repeatKey}
                pressedStyle={styles.pressedKey}
                style={[styles.key, variant !== 'money' && styles.greyKey]}
              >
                <KeyLabel keypadKey={key === '.' ? decimalSeparator : key} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    );
  },
);

function KeyLabel({ keypadKey }: { keypadKey: string }): ReactElement {
  if (keypadKey === 'backspace') {
    return <Icon icon={Delete} size={26} />;
  }
  if (keypadKey === 'clear') {
    return (
      <Text weight="medium" color="textSecondary">
        Clear
      </Text>
    );
  }
  return (
    <Text variant="title" weight="medium">
      {keypadKey}
    </Text>
  );
}

function getKeypadHeight(keyHeight: number): number {
  return 4 * keyHeight + 3 * spacing.sm;
}

const useStyles = createStyleHook(colors => ({
  keypad: { gap: spacing.sm },
  // The large factor lets the keys reach their full height before a growing sibling takes space.
  flexible: { flexGrow: 100, maxHeight: getKeypadHeight(60) },
  fill: { flexGrow: 1 },
  fixed: { height: getKeypadHeight(54) },
  compact: { height: getKeypadHeight(sizes.touchTarget) },
  disabled: { opacity: 0.35 },
  row: { flexGrow: 1, height: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  greyKey: { backgroundColor: colors.controlSurface },
  pressedKey: { backgroundColor: colors.disabledSurface },
}));
