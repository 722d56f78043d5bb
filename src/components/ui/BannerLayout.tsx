import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { BrandPattern } from './BrandPattern';
import { KeypadLayout } from './KeypadLayout';
import { Logo } from './Logo';
import { Text } from './Text';

/** The share of a portrait window's height that the banner takes. */
const BANNER_HEIGHT_RATIOS = { regular: 0.25, tall: 0.33 };

interface BannerLayoutProps {
  title: string;
  subtitle?: string;
  /** Draws `title` large, in place of the logo. */
  isTitleClock?: boolean;
  bannerSize?: keyof typeof BANNER_HEIGHT_RATIOS;
  /** A control in the banner's top corner, such as Cancel. */
  bannerAction?: ReactNode;
  /** Shows a PIN keypad. */
  onKeyPress?: (key: KeypadKey) => void;
  isKeypadDisabled?: boolean;
  children: ReactNode;
  footer: ReactNode;
}

/** A whole screen: the brand banner over a rounded form, or beside it in landscape. */
export function BannerLayout({
  title,
  subtitle,
  isTitleClock = false,
  bannerSize = 'regular',
  bannerAction,
  onKeyPress,
  isKeypadDisabled,
  children,
  footer,
}: BannerLayoutProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { height, isLandscape, isShort, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const isCompact = !isLandscape && (isShort || isSoftKeyboardOpen);
  // A low window needs the width for a keypad beside the form.
  const isNarrow = isLandscape && isShort;
  const isSmall = isCompact || isNarrow;
  const titleVariant = isSmall ? 'heading' : 'title';
  const largeClockVariant = isTablet ? 'displayLarge' : 'display';
  const clockVariant = isSmall ? 'title' : largeClockVariant;
  const bannerFrame = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: isLandscape ? insets.bottom : radii.sheet,
    minHeight:
      isLandscape || isCompact ? 0 : height * BANNER_HEIGHT_RATIOS[bannerSize] + radii.sheet,
  };
  // In landscape a purple border keeps the light status bar legible above the white form.
  const formFrame = {
    borderTopWidth: isLandscape ? insets.top : 0,
    borderTopColor: colors.brand,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.fill, isLandscape && styles.split]}>
        <View
          style={[
            styles.banner,
            isLandscape && (isNarrow ? styles.narrow : styles.half),
            bannerFrame,
          ]}
        >
          <BrandPattern />
          <View
            style={[
              styles.brand,
              isCompact && styles.compactBrand,
              isLandscape && !isNarrow && styles.landscapeBrand,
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
          {!isCompact && (
            <View style={[styles.bannerAction, { top: insets.top + spacing.sm }]}>
              {bannerAction}
            </View>
          )}
        </View>
        <View style={[styles.fill, isLandscape ? styles.centered : styles.sheet, formFrame]}>
          <View
            style={[
              styles.form,
              isTablet && (isNarrow ? styles.lowTabletColumn : styles.tabletColumn),
            ]}
          >
            <KeypadLayout
              variant="pin"
              hasTextField
              onKeyPress={onKeyPress}
              isKeypadDisabled={isKeypadDisabled}
              footer={footer}
              contentStyle={!isLandscape && (isShort ? styles.shortContent : styles.content)}
            >
              {children}
            </KeypadLayout>
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  half: { width: '50%' },
  narrow: { width: '30%' },
  banner: { justifyContent: 'flex-end', backgroundColor: colors.brand },
  brand: { gap: 14, padding: spacing.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  landscapeBrand: { paddingHorizontal: 40, paddingBottom: 32 },
  bannerAction: { position: 'absolute', right: spacing.xl },
  sheet: {
    justifyContent: 'flex-end',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },

  centered: { justifyContent: 'center' },
  tabletColumn: { alignSelf: 'center', width: '100%', maxWidth: 480, maxHeight: 760 },
  lowTabletColumn: { maxHeight: 400 },
  form: { flex: 1, paddingHorizontal: spacing.sm },
  content: { paddingTop: spacing.xl },
  shortContent: { paddingTop: spacing.lg },
}));
