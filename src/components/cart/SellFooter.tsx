import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { radii, spacing } from '../../theme';
import { StatusBanner } from '../status/StatusBanner';
import { Footer } from '../ui/Footer';
import { ToastAnchor } from '../ui/ToastAnchor';
import { CartActions } from './CartActions';
import { CartButton } from './CartButton';
import { CartNotices } from './CartNotices';
import { LAST_CHANGED_LINE_HEIGHT, LastChangedLine } from './LastChangedLine';
import { PayButton } from './PayButton';

const TOAST_SLOT = { height: LAST_CHANGED_LINE_HEIGHT };
const INLINE_TOAST_SLOT = {
  ...TOAST_SLOT,
  pane: { side: 'right', width: 400 },
} as const;

/** The cart as one-pane Sell shows it. Over a phone's soft keyboard it leaves room for results. */
export function SellFooter(): ReactElement | null {
  const styles = useStyles();
  const { isPhoneLandscape, isTablet } = useLayout();
  const hasLine = useAppSelector(state => Boolean(selectLastChangedLine(state)));
  // Above the bar, the banner would leave no room for a row of tiles.
  const isBannerInline = useAppSelector(selectIsOffline) && isPhoneLandscape;
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const isCompact = useIsSoftKeyboardOpen() && !isTablet;
  if (isCompact && isPhoneLandscape) {
    return null;
  }
  const toastSlot = isPhoneLandscape ? INLINE_TOAST_SLOT : TOAST_SLOT;
  return (
    <ToastAnchor>
      {!isBannerInline && <StatusBanner />}
      {!isPhoneLandscape && <CartNotices />}
      <ToastAnchor toastSlot={hasLine || isCompact ? undefined : toastSlot}>
        {!isCompact && (
          <LastChangedLine
            leading={
              isPhoneLandscape && (
                <View style={[styles.inlineNotices, isBannerInline && styles.bannerRow]}>
                  {isBannerInline && <StatusBanner isCompact />}
                  <CartNotices isCollapsed={isBannerInline} />
                </View>
              )
            }
            style={[styles.bar, edgeToEdgeStyle]}
          />
        )}
        <Footer isFullWidth={isPhoneLandscape} style={edgeToEdgeStyle}>
          {!isPhoneLandscape && !isCompact && <CartActions />}
          <View style={styles.row}>
            {isPhoneLandscape && <CartActions />}
            <CartButton />
            <PayButton style={isPhoneLandscape ? styles.inlinePay : styles.fill} />
          </View>
        </Footer>
      </ToastAnchor>
    </ToastAnchor>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  bar: {
    boxSizing: 'content-box',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  bannerRow: { flexDirection: 'row', marginLeft: spacing.sm },
  inlineNotices: { maxWidth: '46%', borderRadius: radii.control, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.sm },
  inlinePay: { minWidth: '35%' },
}));
