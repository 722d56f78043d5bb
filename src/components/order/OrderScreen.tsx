import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { sizes, spacing } from '../../theme';
import { CartNotices } from '../cart/CartNotices';
import { CartPane } from '../cart/CartPane';
import { StatusBadges } from '../status/StatusBadges';
import { StatusBanner } from '../status/StatusBanner';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface OrderScreenProps {
  title: string;
  /** A link in the header. On a phone it replaces the status badges. */
  headerAction?: ReactNode;
  /** Shown in one pane only: beside the cart, Pay is the main action. */
  footer?: ReactNode;
  /** Fills its pane, and scrolls by itself. */
  children: ReactNode;
}

/** The frame of a screen about the current order. With two panes, it keeps the cart in view. */
export function OrderScreen({
  title,
  headerAction,
  footer,
  children,
}: OrderScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { hasTallCartPane, isTablet, isTwoPane, isPhoneLandscape } = useLayout();
  const hasCartMessages = useAppSelector(state => selectCartMessages(state).length > 0);
  const trailing = (
    <>
      {(isTablet || !headerAction) && <StatusBadges />}
      {headerAction}
    </>
  );

  return (
    <Screen
      layout="full"
      header={<Header title={title} onBack={() => navigation.goBack()} trailing={trailing} />}
      banner={!isTwoPane && <StatusBanner />}
      footer={
        footer &&
        !isTwoPane && (
          <View style={[styles.footer, !isPhoneLandscape && styles.centered]}>{footer}</View>
        )
      }
      contentStyle={styles.panes}
    >
      <View style={styles.mainPane}>
        {isTwoPane && !hasTallCartPane && <StatusBanner />}
        {hasCartMessages && !isTwoPane && (
          <View style={styles.notices}>
            <CartNotices />
          </View>
        )}
        {children}
      </View>
      {isTwoPane && <CartPane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  mainPane: { flex: 1 },
  notices: { flexShrink: 0 },
  footer: { gap: spacing.sm },
  centered: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
});
