import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';

const TWO_PANE_MIN_WIDTH = 840;
const SHORT_MAX_HEIGHT = 700;
const PHONE_LANDSCAPE_MAX_HEIGHT = 500;
const VERY_SHORT_MAX_HEIGHT = 380;

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** A tablet whose window is landscape and wide enough. Split view falls back to one pane. */
  isTwoPane: boolean;
  /** Whether the cart's pane has room for the status banner and the catalog's note. */
  hasTallCartPane: boolean;
  /** A landscape window too low to stack a keypad under its summary. */
  isPhoneLandscape: boolean;
  /** A small phone in portrait, or any phone in landscape. */
  isShort: boolean;
  /** `isShort`, without the low tablets. */
  isShortPhone: boolean;
  /** A phone or a low tablet in landscape, where a keypad sits beside its summary. */
  isShortLandscape: boolean;
  /** A small phone in landscape, where decoration would push a control out of view. */
  isVeryShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = useAdapters().deviceInfo.isTablet();
  const isLandscape = width > height;
  const isTwoPane = isTablet && isLandscape && width >= TWO_PANE_MIN_WIDTH;
  return {
    width,
    height,
    isTablet,
    isLandscape,
    isTwoPane,
    hasTallCartPane: isTwoPane && height >= SHORT_MAX_HEIGHT,
    isPhoneLandscape: isLandscape && !isTwoPane && height < PHONE_LANDSCAPE_MAX_HEIGHT,
    isShort: height < SHORT_MAX_HEIGHT,
    isShortPhone: !isTablet && height < SHORT_MAX_HEIGHT,
    isShortLandscape: isLandscape && height < SHORT_MAX_HEIGHT,
    isVeryShort: height < VERY_SHORT_MAX_HEIGHT,
  };
}
