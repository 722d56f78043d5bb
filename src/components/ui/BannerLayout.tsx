import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { BrandPattern } from './BrandPattern';
import { Footer } from './Footer';
import { Logo } from './Logo';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

/** The share of a portrait window's height that the banner takes. */
const BANNER_HEIGHT_RATIOS = { regular: 0.25, tall: 0.33 };

interface BannerLayoutProps {
  title: string;
  subtitle?: string;
  bannerSize?: keyof typeof BANNER_HEIGHT_RATIOS;
  /** A control in the banner's top corner, such as Cancel. */
  bannerAction?: ReactNode;
  /** Shown above the logo. In landscape the banner has room that the form lacks. */
  bannerContent?: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

/** A whole screen: the brand banner over a rounded form, or beside it in landscape. */
export function BannerLayout({
  title,
  subtitle,
  bannerSize = 'regular',
  bannerAction,
  bannerContent,
  children,
  footer,
}: BannerLayoutProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { height, isLandscape, isPhoneLandscape, isShort, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const isCompact = !isLandscape && (isShort || isSoftKeyboardOpen);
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
        <View style={[styles.banner, isLandscape && styles.half, bannerFrame]}>
          <BrandPattern />
          <View
            style={[
              styles.brand,
              isCompact && styles.compactBrand,
              isLandscape && styles.landscapeBrand,
            ]}
          >
            {bannerContent}
            <Logo size={isCompact ? 40 : 48} />
            <View style={isCompact && styles.fill}>
              <Text
                role="heading"
                variant={isCompact ? 'heading' : 'title'}
                color="onFill"
                numberOfLines={2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text color="onFillSecondary" numberOfLines={2}>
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
        <View
          style={[
            styles.formPane,
            isLandscape ? [styles.half, styles.centered] : styles.sheet,
            formFrame,
          ]}
        >
          <View style={[styles.fill, isTablet && styles.tabletColumn]}>
            <ScrollArea
              contentStyle={[
                styles.form,
                isShort && styles.shortForm,
                isPhoneLandscape && styles.landscapeForm,
              ]}
            >
              {children}
            </ScrollArea>
            <Footer variant="plain" style={styles.footer}>
              {footer}
            </Footer>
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
  banner: { justifyContent: 'flex-end', backgroundColor: colors.brand },
  brand: { gap: 14, padding: spacing.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  landscapeBrand: { paddingHorizontal: 40, paddingBottom: 32 },
  bannerAction: { position: 'absolute', right: spacing.xl },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  formPane: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  tabletColumn: { alignSelf: 'center', width: '100%', maxWidth: 480, maxHeight: 760 },
  form: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  shortForm: { paddingTop: spacing.lg },
  landscapeForm: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 0 },
  footer: { paddingHorizontal: spacing.sm },
}));
