import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { radii, spacing } from '../../theme';
import { BrandPattern } from './BrandPattern';
import { Logo } from './Logo';
import { Text } from './Text';

/** The share of a portrait window's height that the banner takes. */
const HEIGHT_RATIOS = { regular: 0.25, tall: 0.33 };
const WIDE_PADDING = 72;

export interface BrandBannerProps {
  title: string;
  subtitle?: string;
  /** Draws `title` large, in place of the logo. */
  isTitleClock?: boolean;
  /** `tall` suits a short form. */
  bannerSize?: keyof typeof HEIGHT_RATIOS;
  /** A control in the banner's top corner, such as Cancel. */
  bannerAction?: ReactNode;
}

/** The purple part of a BannerLayout. In landscape the layout draws the pattern behind it. */
export function BrandBanner({
  title,
  subtitle,
  isTitleClock = false,
  bannerSize = 'regular',
  bannerAction,
}: BrandBannerProps): ReactElement {
  const { height, isLandscape, isShort, isShortLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const isCompact = !isLandscape && (isShort || isSoftKeyboardOpen);
  // A low window needs the width for a keypad beside the form.
  const isNarrow = isShortLandscape;
  const isSmall = isCompact || isNarrow;
  const titleVariant = isSmall ? 'heading' : 'title';
  const largeClockVariant = isTablet ? 'displayLarge' : 'display';
  const clockVariant = isSmall ? 'title' : largeClockVariant;
  const frame = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: isLandscape ? insets.bottom : radii.sheet,
    minHeight: isLandscape || isCompact ? 0 : height * HEIGHT_RATIOS[bannerSize] + radii.sheet,
  };
  const actionPosition = {
    top: insets.top + spacing.sm,
    ...(isLandscape
      ? { left: insets.left + (isNarrow ? spacing.xl : WIDE_PADDING) }
      : { right: spacing.xl }),
  };

  return (
    <View style={[styles.banner, isLandscape && (isNarrow ? styles.narrow : styles.half), frame]}>
      {!isLandscape && <BrandPattern />}
      <View
        style={[
          styles.brand,
          isCompact && styles.compactBrand,
          isLandscape && !isNarrow && styles.wideBrand,
        ]}
      >
        {!isTitleClock && <Logo size={isCompact ? 40 : 48} />}
        <View style={isCompact && styles.fill}>
          <Text
            role="heading"
            variant={isTitleClock ? clockVariant : titleVariant}
            color="onFill"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text color="onFillSecondary" numberOfLines={isNarrow ? 3 : 2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isCompact && bannerAction}
      </View>
      {!isCompact && <View style={[styles.action, actionPosition]}>{bannerAction}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  half: { justifyContent: 'center', width: '50%' },
  narrow: { width: '30%' },
  banner: { justifyContent: 'flex-end' },
  brand: { gap: 14, padding: spacing.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  wideBrand: { paddingHorizontal: WIDE_PADDING },
  action: { position: 'absolute' },
});
