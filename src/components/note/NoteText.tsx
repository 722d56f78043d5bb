import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function NoteText({ note }: { note: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={StickyNote} size={16} color="accentText" />
      <Text variant="caption" weight="medium" numberOfLines={2} style={styles.text}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
