/** SVG shapes on a canvas of 100 by 100, from which the motifs are drawn. */
import type { Random } from '../synth/random';

export type Palette = [ground: string, main: string, accent: string];
export type Motif = (palette: Palette, random: Random) => string;
export type Point = [x: number, y: number];

export const repeat = (count: number, draw: (n: number) => string): string =>
  Array.from({ length: count }, (_, n) => draw(n)).join('');

export const grid = (
  size: number,
  draw: (x: number, y: number) => string
): string => repeat(size * size, (n) => draw(n % size, Math.floor(n / size)));

export const trace = (count: number, at: (share: number) => Point): Point[] =>
  Array.from({ length: count + 1 }, (_, n) => at(n / count));

/** The point `radius` from `centre`, `turns` of a circle round from the right. */
export const around = ([x, y]: Point, radius: number, turns: number): Point => [
  x + radius * Math.cos(2 * Math.PI * turns),
  y + radius * Math.sin(2 * Math.PI * turns)
];

export const disc = ([x, y]: Point, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const box = (
  [x, y]: Point,
  [width, height]: Point,
  fill: string,
  radius = 0
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const polygon = (points: Point[], fill: string): string =>
  `<polygon points="${points.join(' ')}" fill="${fill}"/>`;

export const line = (points: Point[], stroke: string, width: number): string =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linejoin="round"/>`;

export const faded = (opacity: number, shapes: string): string =>
  `<g opacity="${opacity}">${shapes}</g>`;
