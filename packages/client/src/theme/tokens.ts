/** Sizes and type, the same in both colour schemes. */
import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, card: 12, panel: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Lists and forms stop growing here on a tablet. */
export const READING_WIDTH = 640;

export const TYPE = {
  hero: { fontSize: 56, fontWeight: '700', fontVariant: ['tabular-nums'] },
  page: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  title: { fontSize: 16, fontWeight: '700' },
  figure: { fontSize: 16, fontWeight: '700', fontVariant: ['tabular-nums'] },
  body: { fontSize: 15 },
  strong: { fontSize: 14, fontWeight: '600' },
  secondary: { fontSize: 13 },
  caption: { fontSize: 12, fontWeight: '600' },
  section: {
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase'
  }
} satisfies Record<string, TextStyle>;
