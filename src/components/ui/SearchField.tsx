import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { useInputFocus } from '../../hooks/ui/useInputFocus';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, sizes, spacing, typography } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends BaseInputProps {
  /** Also the accessible name. */
  placeholder: string;

  onClear: () => void;
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField({
  onClear,
  containerStyle,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const [isFocused, focusHandlers] = useInputFocus(inputProps);
  return (
    <View style={[styles.frame, isFocused && styles.focused, containerStyle]}>
      <BaseInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
        {...focusHandlers}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color={isFocused ? 'text' : 'textSecondary'} />
      </View>
      {/* An iPhone's keyboard has no key that closes it. */}
      {isFocused && isSoftKeyboardOpen && !inputProps.value && (
        <IconButton
          icon={KeyboardOff}
          iconSize={sizes.iconSmall}
          label="Hide keyboard"
          onPress={Keyboard.dismiss}
        />
      )}
      {Boolean(inputProps.value) && (
        <IconButton icon={X} iconSize={sizes.iconSmall} label="Clear search" onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accentText },
  // The icon overlays the input, so that a tap on it focuses the field.
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  input: { paddingLeft: 45, paddingRight: spacing.xs, fontSize: typography.body.fontSize },
}));
