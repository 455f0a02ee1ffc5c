/**
 * Colours by role. Every text colour keeps a contrast of 4.5:1 on each surface
 * that it is used on, which the tests beside this file measure.
 */
export interface Palette {
  screen: string;
  /** Cards, inputs and the tab bar. */
  card: string;
  /** Wells that something is drawn in. */
  canvas: string;
  border: string;
  text: string;
  muted: string;
  /** Fills, under `onAccent` text. */
  accent: string;
  onAccent: string;
  /** Links and icons on a surface. */
  link: string;
  /** A quiet fill that marks something as active. */
  wash: string;
  danger: string;
  caution: string;
  coin: string;
  /** Dims what lies behind a sheet, and backs a badge on a cover. */
  scrim: string;
}

export type Scheme = 'light' | 'dark';

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    screen: '#F8F0E3',
    card: '#FBF6EE',
    canvas: '#FDFBF7',
    border: '#D9CEBD',
    text: '#323E58',
    muted: '#5C6370',
    accent: '#0F52BA',
    onAccent: '#FFFFFF',
    link: '#0F52BA',
    wash: '#CADFFF',
    danger: '#C02626',
    caution: '#A04F00',
    coin: '#7D5F0F',
    scrim: '#0E1116B3'
  },
  dark: {
    screen: '#13161C',
    card: '#1B1F27',
    canvas: '#0E1116',
    border: '#363B46',
    text: '#ECEEF2',
    muted: '#9BA1AD',
    accent: '#336FD4',
    onAccent: '#FFFFFF',
    link: '#7DA9EE',
    wash: '#14294A',
    danger: '#FF6B6B',
    caution: '#FFA657',
    coin: '#CBB98C',
    scrim: '#0E1116D9'
  }
};

/** Twelve pad colours, from the top left, for pictures that show no real pack. */
export const PICTURE_PADS = [
  ['#FD8863', '#FD8863', '#FFD166'],
  ['#EF8DFF', '#6897FF', '#74DCFD'],
  ['#6897FF', '#74DCFD', '#7CFF86'],
  ['#FD8863', '#FD8863', '#FFD166']
].flat();
