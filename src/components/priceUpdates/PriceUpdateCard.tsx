import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/app/useLocale';
import type { PriceUpdate } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { describePriceUpdate } from './describePriceUpdate';
import { PriceAnswerButtons } from './PriceAnswerButtons';

export function PriceUpdateCard({ update }: { update: PriceUpdate }): ReactElement {
  const locale = useLocale();
  const { line, product } = update;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        <IconTile icon={Tag} />
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={3}>
            {line.qty > 1 && `${line.qty} × `}
            {line.nameSnapshot}
          </Text>
          <Text weight="semibold" color="accentText">
            {describePriceUpdate(line, product, locale)}
          </Text>
        </View>
      </View>
      <PriceAnswerButtons updates={[update]} lineName={line.nameSnapshot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
