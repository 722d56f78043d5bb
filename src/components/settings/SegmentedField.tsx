import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ChoiceProps } from '../ui/choice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

/** A segmented control under its visible label. */
export function SegmentedField<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
