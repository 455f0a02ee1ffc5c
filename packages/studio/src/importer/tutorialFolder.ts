/** Reads a tutorial folder: `tutorial.json`, and `video.mp4` for a video. */
import { chartNoteSchema, type Tutorial, tutorialSchema } from 'shared';
import { z } from 'zod';

import { choice } from './fields';
import { Findings, type ImportOptions } from './findings';
import { requireFolder } from './folder';
import { JsonFile } from './jsonFile';
import { readVideo } from './media';

const { level, kind, chart, backing } = tutorialSchema.shape;

const tutorialJsonSchema = tutorialSchema.omit({ videoUrl: true }).extend({
  level: choice(level.options),
  kind: choice(kind.options),
  chart: chart.default(null),
  backing: backing.default([])
});
const kindOnlySchema = z.object({ kind: tutorialJsonSchema.shape.kind });

const FIELDS = Object.keys({
  ...tutorialJsonSchema.shape,
  ...chartNoteSchema.shape
});

export interface TutorialFolder {
  listing: Omit<Tutorial, 'videoUrl'>;
  videoMp4?: Uint8Array;
}

/** Throws a `FolderError` that lists every problem. */
export async function readTutorialFolder(
  folder: string,
  options: ImportOptions = {}
): Promise<TutorialFolder> {
  await requireFolder(folder);
  const findings = new Findings(folder, options);
  const json = await JsonFile.read('tutorial.json', FIELDS, findings);
  const checked = json.check(tutorialJsonSchema);
  const isVideo = kindOnlySchema.safeParse(json.value).data?.kind === 'video';
  const videoMp4 = isVideo ? await readVideo(findings) : undefined;
  if (checked && isVideo !== (checked.chart === null)) {
    json.problemAt(['chart'], isVideo ? 'A video has no chart' : 'Is missing');
  }
  const listing = findings.settle(checked);
  listing.chart?.sort((a, b) => a.timeMs - b.timeMs);
  return { listing, videoMp4 };
}
