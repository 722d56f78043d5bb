import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectStoreName } from '../../store/selectors/storeSelectors';
import { selectIsLocked } from '../../store/slices/authSlice';
import { ConnectionBadge } from '../status/ConnectionBadge';
import { PrinterBadge } from '../status/PrinterBadge';
import { Header } from '../ui/Header';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { BackToLockButton } from './BackToLockButton';
import { LockButton } from './LockButton';
import { MenuButton } from './MenuButton';

/** Below this width, as in split view, the store and the cashier do not fit. */
const WIDE_MIN_WIDTH = 700;

/** `searchBar` takes the position of the title. */
export function SellHeader({ searchBar }: { searchBar?: ReactNode }): ReactElement {
  const { isTablet, width } = useLayout();
  const storeName = useAppSelector(selectStoreName);
  const isLocked = useAppSelector(selectIsLocked);

  const isWide = isTablet && width >= WIDE_MIN_WIDTH && !searchBar;
  const unlockedTitle = isWide ? storeName : 'Sell';

  return (
    <Header
      leading={isLocked ? <BackToLockButton /> : <MenuButton />}
      trailing={
        <>
          <View style={[styles.badges, searchBar ? styles.reservedBadges : null]}>
            <ConnectionBadge />
            <PrinterBadge />
          </View>
          {!isLocked && <LockButton isNameShown={isWide} />}
        </>
      }
    >
      {isWide && <Logo size={32} />}
      {searchBar ?? (
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {isLocked ? 'Locked' : unlockedTitle}
        </Text>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  badges: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 10 },
  // Fits the longest labels, so that a new status does not move the search bar's buttons.
  reservedBadges: { minWidth: 250 },
});
