/** Library's geometry, from a small phone to a tablet. */
import { SPACE } from '../../theme/tokens';

const NARROW_BELOW = 360;
const WIDE_FROM = 660;
const TALL_FROM = 520;
/** More than an upright tablet reaches with its keyboard open. */
const SIDEWAYS_ASPECT = 1.5;
export const SIDEBAR_WIDTH = 340;

export interface ScreenLayout {
  /** The filter stands beside the grid. */
  isSidebar: boolean;
  /** All 14 genres fit without crowding out the packs. */
  hasRoom: boolean;
  /** Labels are shortened to keep to one line. */
  isNarrow: boolean;
  gridWidth: number;
}

export function screenLayout(width: number, height: number): ScreenLayout {
  const isWide = width >= WIDE_FROM;
  const isSidebar = isWide && width > SIDEWAYS_ASPECT * height;
  return {
    isSidebar,
    hasRoom: isWide && height >= TALL_FROM,
    isNarrow: isSidebar || width < NARROW_BELOW,
    gridWidth: isSidebar ? width - SIDEBAR_WIDTH : width
  };
}

export const CARD_GAP = SPACE.md;
const MIN_CARD_WIDTH = 160;
const MAX_COLUMNS = 5;
const COVER_ASPECT = 0.92;
/** Of a line of a card's text, at the usual text size. */
const LINE_HEIGHT = 19;
/** A narrower card gives genre and tempo a line each. */
const MIN_ONE_LINE_WIDTH = 172;
const MAX_FONT_SCALE = 2;
/** From this text size a phone shows one card a row, so names stay whole. */
const LARGE_FONT_SCALE = 1.5;

export interface GridLayout {
  columns: number;
  cardWidth: number;
  coverHeight: number;
  isStacked: boolean;
  /** The same for every card, so the list can place rows without measuring. */
  cardHeight: number;
}

export function gridLayout(width: number, fontScale: number): GridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const span = width - 2 * SPACE.lg + CARD_GAP;
  const fitting = Math.floor(span / (MIN_CARD_WIDTH * scale + CARD_GAP));
  const fewest = scale < LARGE_FONT_SCALE ? 2 : 1;
  const columns = Math.min(Math.max(fitting, fewest), MAX_COLUMNS);
  const cardWidth = Math.floor(span / columns) - CARD_GAP;
  const coverHeight = Math.round(Math.min(cardWidth, 240) * COVER_ASPECT);
  const isStacked = cardWidth < MIN_ONE_LINE_WIDTH * scale;
  const textHeight = (isStacked ? 3 : 2) * LINE_HEIGHT * scale;
  const captionHeight = Math.ceil(textHeight) + 2 * SPACE.md;
  return {
    columns,
    cardWidth,
    coverHeight,
    isStacked,
    cardHeight: coverHeight + captionHeight
  };
}
