import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptPrice, declinePrice } from '../../domain/cart/cartLines';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { PriceChange } from '../../store/selectors/cartSelectors';
import { answerPriceChanges } from '../../store/thunks/cartThunks';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { showFailure } from '../ui/showFailure';
import { Text } from '../ui/Text';
import { describePriceChange } from './describePriceChange';

const MAX_LISTED_COUNT = 3;

export function PriceChangeNotice({ changes }: { changes: PriceChange[] }): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const unlistedCount = changes.length - MAX_LISTED_COUNT;

  return (
    <Notice
      tone="info"
      icon={Tag}
      title={
        changes.length === 1 ? 'Price changed' : `${formatCount(changes.length, 'price')} changed`
      }
    >
      <View>
        {changes.slice(0, MAX_LISTED_COUNT).map(({ line, product }) => (
          <View accessible key={line.id} style={styles.change}>
            <Text variant="caption" color="accentText" numberOfLines={1} style={styles.name}>
              {line.nameSnapshot}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color="accentText"
              align="right"
              style={styles.values}
            >
              {describePriceChange(line, product, money.format)}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text variant="caption" color="accentText">
            and {formatCount(unlistedCount, 'more item')}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button
          variant="plain"
          size="small"
          label="Keep"
          onPress={() => showFailure(dispatch(answerPriceChanges(changes, declinePrice)))}
        />
        <Button
          variant="secondary"
          size="small"
          label="Update"
          onPress={() => showFailure(dispatch(answerPriceChanges(changes, acceptPrice)))}
        />
      </ButtonRow>
    </Notice>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  values: { maxWidth: '70%' },
});
