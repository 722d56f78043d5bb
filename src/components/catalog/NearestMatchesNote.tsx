import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

const TITLE = 'Nearest matches';

/** Marks a list of products that match a correction of `query`. */
export function NearestMatchesNote({ query }: { query: string }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <View style={styles.note}>
      <Text role="heading" weight="medium">
        {TITLE}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.reason}>
        {`Nothing matches “${query.trim()}”`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
  },
  reason: { flex: 1 },
});
