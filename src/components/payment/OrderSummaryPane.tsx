import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLineTotal, isDepositLine, type CartLine } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { formatWeight } from '../../domain/cart/weight';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { selectCartLines, selectCartTotals } from '../../store/selectors/cartSelectors';
import { spacing } from '../../theme';
import { CustomerStrip } from '../cart/CustomerStrip';
import { TotalsSummary } from '../cart/TotalsSummary';
import { Footer } from '../ui/Footer';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

function SummaryLine({ line }: { line: CartLine }): ReactElement {
  const money = useMoney();
  const locale = useLocale();
  const weight = line.details?.weight;
  const isDeposit = isDepositLine(line);
  const color = isDeposit ? 'textSecondary' : 'text';
  return (
    <View accessible style={styles.line}>
      <Text weight="semibold" color="accentText" style={styles.qty}>
        {isDeposit ? '' : `${line.qty}×`}
      </Text>
      <Text color={color} numberOfLines={2} style={styles.name}>
        {isDeposit && '+ '}
        {getLineTitle(line)}
        {weight && <Text color="textSecondary"> · {formatWeight(weight, locale)}</Text>}
      </Text>
      <Text weight="medium" color={color}>
        {money.format(getLineTotal(line))}
      </Text>
    </View>
  );
}

function renderLine({ item }: ListRenderItemInfo<CartLine>): ReactElement {
  return <SummaryLine line={item} />;
}

function getLineKey(line: CartLine): string {
  return line.id;
}

interface OrderSummaryPaneProps {
  /** The label of the customer strip's action. Without it the strip is not a button. */
  rewardActionLabel?: string;
  onRewardPress?: () => void;
}

/** The read-only order beside Payment. Memoized, so that a key press does not render its list. */
export const OrderSummaryPane = memo(function OrderSummaryPaneContent({
  rewardActionLabel,
  onRewardPress,
}: OrderSummaryPaneProps): ReactElement {
  const money = useMoney();
  const lines = useAppSelector(selectCartLines);
  const total = useAppSelector(state => selectCartTotals(state).total);

  return (
    <>
      <View style={styles.heading}>
        <Text color="textSecondary">Order total</Text>
        <Text variant="title">{money.format(total)}</Text>
      </View>
      <CustomerStrip
        onPress={rewardActionLabel ? onRewardPress : undefined}
        trailing={
          rewardActionLabel ? (
            <Text weight="semibold" color="accentText">
              {rewardActionLabel}
            </Text>
          ) : null
        }
      />
      <VirtualList
        data={lines}
        renderItem={renderLine}
        keyExtractor={getLineKey}
        contentContainerStyle={styles.list}
      />
      <Footer>
        <TotalsSummary />
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { padding: spacing.lg },
  list: { paddingVertical: spacing.lg },
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  qty: { minWidth: 26 },
  name: { flex: 1 },
});
