/** The two tempo fields as a range. An empty or unfinished field leaves its end open. */
import { ANY_BPM, type BpmRange } from 'logic';
import { bpmSchema } from 'shared';

export type BpmTexts = Record<keyof BpmRange, string>;

const bpmOf = (text: string): number | undefined =>
  bpmSchema.safeParse(Number(text)).data;

export function isBpmText(text: string): boolean {
  return text === '' || bpmOf(text) !== undefined;
}

/** Ends that are typed the wrong way round mean the same range. */
export function rangeOfTexts(texts: BpmTexts): BpmRange {
  const from = bpmOf(texts.minBpm) ?? ANY_BPM.minBpm;
  const to = bpmOf(texts.maxBpm) ?? ANY_BPM.maxBpm;
  return { minBpm: Math.min(from, to), maxBpm: Math.max(from, to) };
}

export function textsOfRange(range: BpmRange): BpmTexts {
  const textOf = (end: keyof BpmRange): string =>
    range[end] === ANY_BPM[end] ? '' : `${range[end]}`;
  return { minBpm: textOf('minBpm'), maxBpm: textOf('maxBpm') };
}
