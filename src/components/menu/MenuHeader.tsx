import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectStoreName } from '../../store/selectors/storeSelectors';
import { selectCashier } from '../../store/slices/authSlice';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import { radii, spacing } from '../../theme';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { Avatar } from '../ui/Avatar';
import { BrandPattern } from '../ui/BrandPattern';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** The store, and a card with the signed-in cashier. */
export function MenuHeader({ trailing }: { trailing: ReactNode }): ReactElement {
  const locale = useLocale();
  const { isPhoneLandscape } = useLayout();
  const storeName = useAppSelector(selectStoreName);
  const cashier = useAppSelector(selectCashier);
  const openedAt = useAppSelector(state => selectRegisterSession(state)?.openedAt);

  return (
    <View style={isPhoneLandscape && styles.inline}>
      <View style={[styles.row, styles.store, isPhoneLandscape && styles.text]}>
        <Logo size={32} />
        <Text variant="subheading" weight="semibold" numberOfLines={1} style={styles.text}>
          {storeName}
        </Text>
        {trailing}
      </View>
      {cashier && openedAt && (
        <View accessible style={[styles.row, styles.card, isPhoneLandscape && styles.inlineCard]}>
          <BrandPattern />
          <Avatar name={cashier.name} />
          <View style={styles.text}>
            <Text variant="subheading" weight="semibold" color="onFill" numberOfLines={1}>
              {cashier.name}
            </Text>
            <Text variant="caption" color="onFillSecondary">
              {cashier.isManager ? 'Manager' : 'Cashier'} · Open since{' '}
              {formatInlineDayAndTime(openedAt, locale)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  store: { padding: spacing.sm, paddingLeft: spacing.lg },
  card: {
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  inline: { flexDirection: 'row-reverse', paddingTop: spacing.md },
  inlineCard: { width: '50%', marginRight: 0, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
