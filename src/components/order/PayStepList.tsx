import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { centeredColumn, spacing } from '../../theme';
import { Footer } from '../ui/Footer';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

interface PayStepListProps<Item> {
  items: Item[];
  explanation: string;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  /** The buttons that answer every item at once. */
  children: ReactNode;
}

/** The content of a step before Payment that has a card for each of its questions. */
export function PayStepList<Item>({
  items,
  explanation,
  getKey,
  renderCard,
  children,
}: PayStepListProps<Item>): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  return (
    <>
      <View style={[styles.fill, !isPhoneLandscape && centeredColumn]}>
        <VirtualList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderCard(item)}
          ListHeaderComponent={<Text color="textSecondary">{explanation}</Text>}
          contentContainerStyle={styles.content}
        />
      </View>
      <Footer isFullWidth={isPhoneLandscape} style={edgeToEdgeStyle}>
        {children}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg },
});
