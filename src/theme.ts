export const colors = {
  primary: '#DB0032',
  primaryDark: '#B6022B',
  secondary: '#4E1485',
  secondaryDark: '#2F0A55',
  secondarySurface: '#F1EBF8',

  text: '#191919',
  textSecondary: '#5F6B7A',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#E4DCED',

  background: '#F7F7F7',
  surface: '#FFFFFF',
  surfaceInverse: '#191919',
  neutralSurface: '#EFEFF2',
  border: '#ECECEF',
  inputBorder: '#D9D9DE',
  disabledSurface: '#E4E4E9',
  switchTrack: '#C9CBD2',
  transparent: 'transparent',

  success: '#1F7A34',
  successSurface: '#E7F5E9',
  warning: '#8A5A00',
  warningSurface: '#FFF4D6',
  error: '#A80020',
  errorSurface: '#FDEBEE',

  /** The cart line that changed last. */
  highlight: '#FFF9E3',
  loyalty: '#F9CA03',
  loyaltyTrack: 'rgba(255, 255, 255, 0.2)',
  brandStripe: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.53)',

  cameraBackground: '#17161B',
  cameraScrim: 'rgba(0, 0, 0, 0.45)',
  cameraControl: 'rgba(255, 255, 255, 0.18)',
  cameraFrameFill: 'rgba(255, 255, 255, 0.06)',
  cameraScanLine: '#FF3B63',
} as const;

export type ColorName = keyof typeof colors;

/** The foreground and background of badges, notices and icon tiles. */
export const tones = {
  info: { foreground: 'secondary', background: 'secondarySurface' },
  neutral: { foreground: 'textSecondary', background: 'neutralSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** The colors of product initials. */
export const categoryColors = [
  { background: '#FDEFD9', foreground: '#8A5200' },
  { background: '#E2EEFC', foreground: '#1B559C' },
  { background: '#DDF3F1', foreground: '#0B6660' },
  { background: '#E6F4DF', foreground: '#336B12' },
  { background: '#FCE5EC', foreground: '#A3164A' },
  { background: '#ECE6F9', foreground: '#4E1485' },
] as const;

/** Android ignores `fontWeight` for bundled font files, so each weight is a family. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
} as const;

export const typography = {
  displayLarge: { fontFamily: fonts.semibold, fontSize: 64, lineHeight: 78 },
  display: { fontFamily: fonts.semibold, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32 },
  amount: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
} as const;

/** The largest system text size that the layouts follow. */
export const MAX_FONT_SCALE = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 8, tile: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  field: 53,
  button: 56,
  iconSmall: 20,
  icon: 24,
  contentMaxWidth: 560,
  sidePaneWidth: 420,
} as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.2)',
} as const;

export const durationsMs = { short: 150, long: 250 } as const;
