/**
 * A take's log file: one JSON value a line, only ever added to. A line that a
 * crash tore, or that cannot be read, costs that line and no other.
 */
import {
  type Command,
  type TakeLogLine,
  takeLogLineSchema,
  type TakeOrigin
} from 'shared';

export interface TakeSummary {
  origin: TakeOrigin;
  frames: number;
  /** Null without a video. */
  videoOffsetMs: number | null;
}

export interface ParsedTake extends TakeSummary {
  commands: Command[];
}

/** The break comes first, so that nothing is ever joined to a torn line. */
export function encodeLogLine(line: TakeLogLine): string {
  return `\n${JSON.stringify(line)}`;
}

function decodeLine(text: string): TakeLogLine[] {
  try {
    return [takeLogLineSchema.parse(JSON.parse(text))];
  } catch {
    return [];
  }
}

/** Null without an origin of a known version, since no sample could be found. */
export function parseTakeLog(text: string): ParsedTake | null {
  const lines = text.split('\n').flatMap(decodeLine);
  const first = lines.find((line) => line.type === 'origin');
  if (!first) return null;
  const { type, v, ...origin } = first;
  const played = lines.filter((line) => line.type === 'played');
  const filmed = lines.find((line) => line.type === 'filmed');
  return {
    origin,
    frames: played.at(-1)?.frames ?? 0,
    videoOffsetMs: filmed?.offsetMs ?? null,
    commands: played.flatMap((line) => line.commands)
  };
}
