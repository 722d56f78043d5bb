/** The roles that have the same color in both appearances. */
const FIXED_COLORS = {
  /** The main action's gradient. */
  action: '#DB0032',
  actionDark: '#B6022B',
  /** The banner's gradient. */
  brand: '#4E1485',
  brandDark: '#2F0A55',
  brandStripe: 'rgba(255, 255, 255, 0.07)',
  errorFill: '#A80020',
  /** Content on the main action, the banner, a toast, the camera or any fill. */
  onFill: '#FFFFFF',
  onFillSecondary: '#E4DCED',
  loyalty: '#F9CA03',
  loyaltyTrack: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
  cameraBackground: '#17161B',
  cameraScrim: 'rgba(0, 0, 0, 0.45)',
  cameraControl: 'rgba(255, 255, 255, 0.18)',
  cameraFrameFill: 'rgba(255, 255, 255, 0.06)',
  cameraScanLine: '#FF3B63',
};

/** The other roles, each with its light and its dark color. */
const ADAPTIVE_COLORS = {
  background: ['#F7F7F7', '#121116'],
  surface: ['#FFFFFF', '#1D1B23'],
  launchBackground: ['#4E1485', '#2F0A55'],
  /** A control on a `surface`. */
  controlSurface: ['#F7F7F7', '#2A2832'],
  neutralSurface: ['#EFEFF2', '#2A2832'],
  disabledSurface: ['#E4E4E9', '#34323E'],
  /** The selected segment. */
  raisedSurface: ['#FFFFFF', '#403D4D'],
  toastSurface: ['#191919', '#403D4D'],
  /** The selected chip. Its content has the `surface` color. */
  inverseSurface: ['#191919', '#F4F2F7'],
  border: ['#ECECEF', '#2E2C37'],
  inputBorder: ['#D9D9DE', '#464353'],
  switchTrack: ['#C9CBD2', '#5A5768'],
  scrim: ['rgba(0, 0, 0, 0.53)', 'rgba(0, 0, 0, 0.7)'],

  text: ['#191919', '#F4F2F7'],
  textSecondary: ['#5F6B7A', '#A7A5B4'],
  accentText: ['#4E1485', '#C9A8F5'],
  accentFill: ['#4E1485', '#6B35AD'],
  accentSurface: ['#F1EBF8', '#2E2145'],
  chartBar: ['#CDB6E9', '#54407A'],
  stepperIcon: ['#DB0032', '#FF7A96'],
  /** The cart line that changed last. */
  highlight: ['#FFF9E3', '#332C17'],

  success: ['#1F7A34', '#7FD494'],
  successSurface: ['#E7F5E9', '#17301E'],
  warning: ['#8A5A00', '#F2C261'],
  warningSurface: ['#FFF4D6', '#382B0E'],
  error: ['#A80020', '#FF93A6'],
  errorSurface: ['#FDEBEE', '#3D1620'],

  amberText: ['#8A5200', '#F2C98A'],
  amberSurface: ['#FDEFD9', '#3A2C16'],
  blueText: ['#1B559C', '#A3C8F7'],
  blueSurface: ['#E2EEFC', '#1A2A40'],
  tealText: ['#0B6660', '#86DDD3'],
  tealSurface: ['#DDF3F1', '#14322F'],
  greenText: ['#336B12', '#AADD8C'],
  greenSurface: ['#E6F4DF', '#1F3218'],
  pinkText: ['#A3164A', '#F7A8C3'],
  pinkSurface: ['#FCE5EC', '#3C1C29'],
  violetText: ['#4E1485', '#CDB6F7'],
  violetSurface: ['#ECE6F9', '#2B2244'],
} as const;

export type ColorName = keyof typeof FIXED_COLORS | keyof typeof ADAPTIVE_COLORS;
export type Colors = Record<ColorName, string>;
export type Appearance = 'light' | 'dark';

function createPalette(colorIndex: 0 | 1): Colors {
  const entries = Object.entries(ADAPTIVE_COLORS).map(([name, pair]) => [name, pair[colorIndex]]);
  return { ...FIXED_COLORS, ...Object.fromEntries(entries) };
}

/** Read through `useColors` or `createStyleHook`, which follow the appearance. */
export const palettes: Record<Appearance, Colors> = {
  light: createPalette(0),
  dark: createPalette(1),
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The foreground and background of badges, notices and icon tiles. */
export const tones = {
  info: { foreground: 'accentText', background: 'accentSurface' },
  neutral: { foreground: 'textSecondary', background: 'neutralSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

/** The tones that `assignCategoryTones` picks from. Another order recolors every store's tiles. */
export const categoryTones = [
  { foreground: 'blueText', background: 'blueSurface' },
  { foreground: 'tealText', background: 'tealSurface' },
  { foreground: 'violetText', background: 'violetSurface' },
  { foreground: 'greenText', background: 'greenSurface' },
  { foreground: 'pinkText', background: 'pinkSurface' },
  { foreground: 'amberText', background: 'amberSurface' },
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

/** The style of a pane's content, which stays readable on a wide window. */
export const centeredColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.contentMaxWidth + 2 * spacing.lg,
} as const;
