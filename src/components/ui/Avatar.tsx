import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  variant?: 'tinted' | 'solid';
}

/** A person's initials in a circle. */
export function Avatar({ name, variant = 'tinted' }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[variant]]}>
      <Text
        weight="semibold"
        color={variant === 'solid' ? 'onFill' : 'accentText'}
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

const useStyles = createStyleHook(colors => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: colors.accentSurface },
  solid: { backgroundColor: colors.accentFill },
}));
