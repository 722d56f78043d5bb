import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/ui/useLayout';
import { MAX_FONT_SCALE, sizes, spacing } from '../../theme';

export const TILE_MARGIN = spacing.xs;
export const GRID_PADDING = spacing.lg - TILE_MARGIN;

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 128;
const MIN_PHONE_PORTRAIT_COLUMN_WIDTH = 110;
const TABLET_TILE_HEIGHT = 118;
const PHONE_TILE_HEIGHT = 104;
/** A small phone shows two whole rows, and the edge of a third. */
const SHORT_PHONE_TILE_HEIGHT = 84;
/** In landscape it shows one whole row with two lines of a name, and the edge of a second. */
const VERY_SHORT_PHONE_TILE_HEIGHT = 68;

interface TileLayout {
  columnCount: number;
  tileHeight: number;
}

/** The grid of product tiles. A tile grows with the system text size, so large text has fewer columns. */
export function useTileLayout(): TileLayout {
  const { width, isTablet, isLandscape, isShort, isVeryShort, isTwoPane } = useLayout();
  const insets = useSafeAreaInsets();
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const paneWidth = width - insets.left - insets.right - (isTwoPane ? sizes.sidePaneWidth : 0);
  const minColumnWidth =
    isTablet || isLandscape ? MIN_COLUMN_WIDTH : MIN_PHONE_PORTRAIT_COLUMN_WIDTH;
  const fittingCount = Math.floor((paneWidth - 2 * GRID_PADDING) / (minColumnWidth * textScale));
  const shortTileHeight = isVeryShort ? VERY_SHORT_PHONE_TILE_HEIGHT : SHORT_PHONE_TILE_HEIGHT;
  const phoneTileHeight = isShort ? shortTileHeight : PHONE_TILE_HEIGHT;
  return {
    columnCount: Math.max(MIN_COLUMN_COUNT, fittingCount),
    tileHeight: Math.round((isTablet ? TABLET_TILE_HEIGHT : phoneTileHeight) * textScale),
  };
}
