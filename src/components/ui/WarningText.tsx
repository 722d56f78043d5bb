import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface WarningTextProps {
  icon: LucideIcon;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A one-line caution that needs no action. */
export function WarningText({ icon, message, style }: WarningTextProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon icon={icon} size={14} color="warning" />
      <Text variant="caption" weight="medium" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
