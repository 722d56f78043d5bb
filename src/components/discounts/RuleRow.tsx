import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import { getSignedAmount } from '../../domain/pricing/totals';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { useColors } from '../../hooks/ui/useTheme';
import { selectCartTotals, selectPricingMode } from '../../store/selectors/cartSelectors';
import { selectIsManager } from '../../store/slices/authSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { applyRule, removeRule } from '../../store/thunks/cart/ruleThunks';
import { showFailure } from '../ui/showFailure';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { ToggleRow } from '../ui/ToggleRow';
import { useToastAction } from '../ui/useToastAction';
import { describeRule } from './describeRule';

/** What the applied `rule` adds to or takes from the current cart. */
function RuleAmount({ rule }: { rule: PricingRule }): ReactElement | null {
  const money = useMoney();
  const adjustment = useAppSelector(state =>
    selectCartTotals(state).adjustments.find(({ id, kind }) => id === rule.id && kind !== 'reward'),
  );
  return adjustment?.amount ? (
    <Text weight="semibold" color={adjustment.kind === 'fee' ? 'text' : 'success'}>
      {money.format(getSignedAmount(adjustment))}
    </Text>
  ) : null;
}

/** The switch of one rule, which asks for a manager's PIN when the rule needs one. */
export function RuleRow({ rule }: { rule: PricingRule }): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const pricesIncludeTax = useAppSelector(state => selectPricingMode(state).pricesIncludeTax);
  const isManager = useAppSelector(selectIsManager);
  const isOffline = useAppSelector(selectIsOffline);
  const isApplied = useAppSelector(state => selectCart(state).appliedRuleIds.includes(rule.id));

  const application = useToastAction(() => dispatch(applyRule(rule)));

  const needsApproval = rule.managerOnly && !isApplied;
  const isApproving = needsApproval && isManager && application.isBusy;
  const isUnavailable = needsApproval && isOffline;

  function handleValueChange(isOn: boolean): void {
    if (!isOn) {
      showFailure(dispatch(removeRule(rule.id)));
    } else {
      application.runAction();
    }
  }

  return (
    <ToggleRow
      title={rule.name}
      subtitle={
        isUnavailable ? 'Needs the store server' : describeRule(rule, locale, pricesIncludeTax)
      }
      value={isApplied}
      disabled={isUnavailable || isApproving}
      onValueChange={handleValueChange}
      trailing={
        <>
          {isApplied && <RuleAmount rule={rule} />}
          {isApproving && <ActivityIndicator aria-label="Approving" color={colors.accentText} />}
          {needsApproval && !isApproving && <StatusBadge icon={Lock} label="Manager" />}
        </>
      }
    />
  );
}
