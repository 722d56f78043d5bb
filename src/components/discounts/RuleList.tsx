import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectPricingRules, selectStoreProfile } from '../../store/slices/catalogSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { spacing } from '../../theme';
import { OfflineState } from '../status/OfflineState';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonList } from '../ui/Skeleton';
import { RuleRow } from './RuleRow';

function RuleGroup({ title, rules }: { title: string; rules: PricingRule[] }): ReactElement | null {
  const { isPhoneLandscape } = useLayout();
  return rules.length === 0 ? null : (
    <View style={[styles.group, isPhoneLandscape && styles.fill]}>
      <SectionHeading title={title} />
      <Card variant="list">
        {rules.map(rule => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </Card>
    </View>
  );
}

/** The store's active rules, as discounts and fees. */
export function RuleList(): ReactElement {
  const rules = useAppSelector(selectPricingRules).filter(rule => rule.active);
  const hasCatalog = useAppSelector(state => selectStoreProfile(state) !== null);
  const isOffline = useAppSelector(selectIsOffline);
  const { isPhoneLandscape } = useLayout();

  if (!hasCatalog) {
    return isOffline ? (
      <OfflineState message="Discounts and fees will load when the store server is back." />
    ) : (
      <SkeletonList label="Loading discounts and fees" />
    );
  }
  if (rules.length === 0) {
    return (
      <EmptyState
        icon={BadgePercent}
        title="No discounts or fees"
        message="A manager can set them up on the admin server."
      />
    );
  }
  return (
    <View style={[styles.groups, isPhoneLandscape && styles.row]}>
      <RuleGroup title="Discounts" rules={rules.filter(({ kind }) => kind === 'discount')} />
      <RuleGroup title="Fees" rules={rules.filter(({ kind }) => kind !== 'discount')} />
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  row: { flexDirection: 'row' },
  group: { gap: spacing.sm },
  fill: { flex: 1 },
});
