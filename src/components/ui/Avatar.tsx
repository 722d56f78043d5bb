import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  variant?: 'tinted' | 'solid';
}

/** A person's initials in a circle. */
export function Avatar({ name, variant = 'tinted' }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, styles[variant]]}>
      <Text
        weight="semibold"
        color={variant === 'solid' ? 'textInverse' : 'secondary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return (first + (rest.pop() ?? '')).toUpperCase();
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: colors.secondarySurface },
  solid: { backgroundColor: colors.secondary },
});
