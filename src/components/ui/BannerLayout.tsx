import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeypadKey } from '../../domain/money/amountEntry';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { BrandBanner, type BrandBannerProps } from './BrandBanner';
import { BrandPattern } from './BrandPattern';
import { KeypadLayout } from './KeypadLayout';

/** The height of the form on a tablet, by the size of its banner. */
const TABLET_FORM_HEIGHTS = { regular: 720, tall: 440 };

interface BannerLayoutProps extends BrandBannerProps {
  /** Shows a PIN keypad. */
  onKeyPress?: (key: KeypadKey) => void;
  isKeypadDisabled?: boolean;
  children: ReactNode;
  footer: ReactNode;
}

/**
 * A whole screen: the brand banner over a rounded form. In landscape the form lies on the brand
 * pattern, as a card, or as a sheet in a low window.
 */
export function BannerLayout({
  onKeyPress,
  isKeypadDisabled,
  children,
  footer,
  ...bannerProps
}: BannerLayoutProps): ReactElement {
  const styles = useStyles();
  const { isLandscape, isShort, isShortLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isCard = isLandscape && !isShort;
  const isSideSheet = isShortLandscape;
  const formHeight = TABLET_FORM_HEIGHTS[bannerProps.bannerSize ?? 'regular'];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.background, isLandscape && styles.row]}>
        {isLandscape && <BrandPattern />}
        <BrandBanner {...bannerProps} />
        <View
          style={[
            styles.formArea,
            !isLandscape && styles.bottomSheet,
            isSideSheet && styles.sideSheet,
            // The form stays clear of the status bar, whose light text needs the purple.
            { marginTop: isLandscape ? insets.top : -radii.sheet, paddingRight: insets.right },
          ]}
        >
          <View
            style={[
              styles.form,
              isTablet &&
                (isSideSheet
                  ? styles.lowTabletForm
                  : [styles.tabletForm, { maxHeight: formHeight }]),
              isCard && styles.card,
            ]}
          >
            <KeypadLayout
              variant="pin"
              hasTextField
              onKeyPress={onKeyPress}
              isKeypadDisabled={isKeypadDisabled}
              footer={footer}
              contentStyle={!isSideSheet && (isShort ? styles.shortContent : styles.content)}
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
  background: { flex: 1, backgroundColor: colors.brand },
  row: { flexDirection: 'row' },
  formArea: { flex: 1, justifyContent: 'center' },
  bottomSheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sideSheet: {
    borderTopLeftRadius: radii.sheet,
    borderBottomLeftRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  form: { flex: 1, paddingHorizontal: spacing.sm },
  tabletForm: { alignSelf: 'center', width: '100%', maxWidth: 480 },
  lowTabletForm: { maxHeight: 400 },
  card: {
    width: '92%',
    marginBottom: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: spacing.xl },
  shortContent: { paddingTop: spacing.lg },
}));
