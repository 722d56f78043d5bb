import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Text } from './Text';

interface CenteredHeadingProps {
  title: string;
  message?: string;
  variant?: 'heading' | 'title';
}

export function CenteredHeading({
  title,
  message,
  variant = 'heading',
}: CenteredHeadingProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  return (
    <View style={[styles.container, !isPhoneLandscape && styles.narrow]}>
      <Text role="heading" variant={variant} align="center" numberOfLines={3}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={!isPhoneLandscape && styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', gap: spacing.xs },
  // A low window has no height for more lines, so there the text takes the whole width.
  narrow: { maxWidth: 400 },
  // A narrower measure than the heading's keeps the lines of a short message even.
  message: { alignSelf: 'center', maxWidth: 312 },
});
