/** One frame of the falling notes. Runs on the UI thread. */
import {
  PaintStyle,
  type SkCanvas,
  type SkColor,
  Skia,
  type SkPath,
  type SkRect,
  StrokeCap,
  StrokeJoin
} from '@shopify/react-native-skia';
import {
  type Chart,
  HIT_WINDOW_MS,
  type SceneChange,
  slotOf,
  type Tally
} from 'logic';
import type { SceneIndex } from 'shared';

import { GLYPHS } from '../../components';
import { PALETTES, RADIUS } from '../../theme';
import { fallenY, type Field, type Lane } from './lanes';

const GLYPH_BOX = 24;
const BURST_MS = 220;
const BURST_PT = 14;
const MISSED_ALPHA = 0.3;

const pathOf = (svg: string): SkPath | null => Skia.Path.MakeFromSVGString(svg);
const [UP, DOWN] = [pathOf(GLYPHS.up), pathOf(GLYPHS.down)];
/** A and B as outlines, since a browser's Skia has no font. */
const LETTERS = [
  pathOf('M6.5 19L12 5l5.5 14M8.5 14.5h7'),
  pathOf('M8 12h5a3.5 3.5 0 0 1 0 7H8V5h4.5a3.5 3.5 0 0 1 0 7')
];
const INK = Skia.Color(PALETTES.dark.canvas);
const WHITE = Skia.Color(PALETTES.dark.text);

const fill = Skia.Paint();
const pen = Skia.Paint();
pen.setStyle(PaintStyle.Stroke);
pen.setStrokeWidth(2.5);
pen.setStrokeCap(StrokeCap.Round);
pen.setStrokeJoin(StrokeJoin.Round);

export interface Sheet {
  chart: Chart;
  changes: SceneChange[];
  field: Field;
  /** By slot. */
  colors: SkColor[];
}

export interface Moment {
  nowMs: number;
  hitAtMs: Tally['hitAtMs'];
  scene: SceneIndex;
}

interface Look {
  color: SkColor;
  alpha: number;
  isSolid: boolean;
  glyph?: SkPath | null;
}

function drawPill(canvas: SkCanvas, rect: SkRect, look: Look): void {
  'worklet';
  const paint = look.isSolid ? fill : pen;
  paint.setColor(look.color);
  paint.setAlphaf(look.alpha);
  canvas.drawRRect({ rect, rx: RADIUS.small, ry: RADIUS.small }, paint);
  if (!look.glyph) return;

  if (look.isSolid) pen.setColor(INK);
  const scale = rect.height / GLYPH_BOX;
  canvas.save();
  canvas.translate(rect.x + (rect.width - rect.height) / 2, rect.y);
  canvas.scale(scale, scale);
  canvas.drawPath(look.glyph, pen);
  canvas.restore();
}

function around(
  { x, width }: Pick<Lane, 'x' | 'width'>,
  y: number,
  height: number
): SkRect {
  'worklet';
  return { x, y: y - height / 2, width, height };
}

/** A note of the scene that is out of view is hollow. A hit one bursts on the line. */
export function drawNotes(
  canvas: SkCanvas,
  { chart, changes, field, colors }: Sheet,
  { nowMs, hitAtMs, scene }: Moment
): void {
  'worklet';
  const { lineY, noteHeight } = field;
  for (const change of changes) {
    const y = fallenY(field, change.timeMs - nowMs);
    if (y === null) continue;
    drawPill(canvas, around({ x: 0, width: field.width }, y, GLYPH_BOX + 8), {
      color: WHITE,
      alpha: change.scene === scene ? MISSED_ALPHA : 1,
      isSolid: true,
      glyph: LETTERS[change.scene]
    });
  }
  chart.forEach((note, index) => {
    const lane = field.lanes[note.pad];
    const color = colors[slotOf(note.scene, note.pad)];
    if (!lane || !color) return;

    const hitMs = hitAtMs[index] ?? null;
    if (hitMs !== null) {
      const age = Math.max(0, nowMs - hitMs) / BURST_MS;
      if (age >= 1 || hitMs - nowMs > BURST_MS) return;
      const rect = around(lane, lineY, noteHeight + 2 * BURST_PT * age);
      drawPill(canvas, rect, { color: WHITE, alpha: 1 - age, isSolid: true });
      return;
    }
    const y = fallenY(field, note.timeMs - nowMs);
    if (y === null) return;
    drawPill(canvas, around(lane, y, noteHeight), {
      color,
      alpha: nowMs - note.timeMs > HIT_WINDOW_MS ? MISSED_ALPHA : 1,
      isSolid: note.scene === scene,
      glyph: lane.isUpper ? UP : DOWN
    });
  });
}
