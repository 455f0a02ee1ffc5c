/** Library's geometry, from a small phone to a tablet. */
import { SPACE } from '../../theme/tokens';

/** From this width the filter stands beside the grid. */
export const SIDEBAR_FROM_WIDTH = 660;
export const SIDEBAR_WIDTH = 324;

export const CARD_GAP = SPACE.md;
const MIN_CARD_WIDTH = 160;
const MAX_COLUMNS = 5;
const COVER_ASPECT = 0.92;
/** A card's name and the line under it, at the usual text size. */
const CAPTION_TEXT_HEIGHT = 38;
const MAX_FONT_SCALE = 2;
/** From this text size a phone shows one card a row, so names stay whole. */
const LARGE_FONT_SCALE = 1.5;

export interface GridLayout {
  columns: number;
  cardWidth: number;
  coverHeight: number;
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
  const captionHeight = Math.ceil(CAPTION_TEXT_HEIGHT * scale) + 2 * SPACE.md;
  return {
    columns,
    cardWidth,
    coverHeight,
    cardHeight: coverHeight + captionHeight
  };
}
