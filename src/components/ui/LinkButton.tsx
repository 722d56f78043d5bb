import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  weight?: 'medium' | 'semibold';
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  color = 'accentText',
  weight = 'medium',
  style,
  ...touchableProps
}: LinkButtonProps): ReactElement {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <Text weight={weight} color={touchableProps.disabled ? 'textSecondary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
