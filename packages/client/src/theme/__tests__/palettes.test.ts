import { PALETTES } from '../palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const PAIRS = [
  ...['text', 'muted', 'link', 'danger', 'caution', 'coin'].flatMap((ink) =>
    ['screen', 'card', 'canvas'].map((ground) => [ink, ground])
  ),
  ['onAccent', 'accent'],
  ['text', 'wash'],
  ['link', 'wash']
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  it.each(PAIRS)('keeps %s readable on %s', (ink, ground) => {
    const colors = PALETTES[scheme];
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
