/** Icon outlines as SVG paths on a 24 × 24 box, stroked 2 wide. */
const RING = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

export const GLYPHS = {
  alert: `${RING}M12 7.5v5.5M12 16.5v.01`,
  arcade: 'M12 12v5M8.5 8a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M4 17h16v3.5H4z',
  back: 'M15 5l-7 7 7 7',
  camera: 'M3 7h12v10H3zM15 11l6-3.5v9L15 13',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  coin: `${RING}M12 5.5l5 6.5-5 6.5-5-6.5z`,
  community:
    'M6 8a3 3 0 1 0 6 0a3 3 0 1 0-6 0M3 19a6 5 0 0 1 12 0M16 5.2a3 3 0 0 1 0 5.6M18 14.6a6 5 0 0 1 3 4.4',
  down: 'M6 9l6 6 6-6',
  download: 'M12 4v11M7 10.5l5 5 5-5M5 20h14',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19z',
  forward: 'M9 5l7 7-7 7',
  heart: 'M12 20l-7.2-7.4a4.7 4.7 0 0 1 7.2-6a4.7 4.7 0 0 1 7.2 6z',
  library: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  loop: 'M19 12a7 7 0 1 1-2.3-5.2L19 9M19 4.5V9h-4.5',
  metronome: 'M9.5 4h5L19 20H5zM12 15.5l6-9M6.5 15.5h11',
  more: 'M5 12h.01M12 12h.01M19 12h.01',
  muted: 'M3.5 9.5H7l4.5-4v13l-4.5-4H3.5zM15.5 9.5l5 5M20.5 9.5l-5 5',
  offline:
    'M4 4l16 16M2.5 9.5a14 14 0 0 1 3.5-2.3M11 6a14 14 0 0 1 10.5 3.5M6 13.5a9 9 0 0 1 4.5-2.4M16.5 12.4l1.5 1.1M12 18h.01',
  oneShot: 'M4 12h11M10.5 7l5 5-5 5M20 7v10',
  pause: 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
  person: 'M8 8a4 4 0 1 0 8 0a4 4 0 1 0-8 0M5 20.5a7 5.5 0 0 1 14 0',
  play: 'M8 5.5v13l10.5-6.5z',
  record: 'M5.5 12a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
  sequencer: 'M4 7h3M11 7h2M17 7h3M4 12h8M16 12h1M4 17h1M9 17h6',
  share: 'M12 15V4M8 7.5L12 3.5l4 4M7 11H5v9h14v-9h-2',
  sliders: 'M4 7h9M17 7h3M15 4.5v5M4 17h3M11 17h9M9 14.5v5',
  star: 'M12 3.5l2.6 5.6 6 .7-4.4 4.2 1.2 6-5.4-3-5.4 3 1.2-6L3.4 9.8l6-.7z',
  stop: 'M6.5 6.5h11v11h-11z',
  tracks: 'M4 10.5v3M8 7v10M12 4v16M16 8.5v7M20 11v2',
  trash: 'M4 7h16M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  tutorials: 'M2.5 9.5L12 5l9.5 4.5L12 14zM6.5 12v4.5a9 6 0 0 0 11 0V12',
  up: 'M6 15l6-6 6 6'
} as const;

export type Glyph = keyof typeof GLYPHS;
