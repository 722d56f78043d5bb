import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PriceChangeReason({ reason }: { reason: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={Tag} size={12} color="accentText" />
      <Text
        variant="caption"
        weight="medium"
        color="accentText"
        numberOfLines={1}
        style={styles.reason}
      >
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reason: { flex: 1 },
});
