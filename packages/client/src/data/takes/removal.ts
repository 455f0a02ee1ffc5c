/** Deletes a take, in an order that a crash can interrupt anywhere. */
import { files } from '../files';
import { releaseEdition } from '../packs';
import { takePaths } from './folder';
import { forgetWaveform } from './loading';
import { forgetRecording } from './recordings';

export async function deleteTake(id: string): Promise<void> {
  const { log, folder } = takePaths(id);
  // The log goes first: one without an entry would be recovered as a new take.
  await files.remove(log);
  forgetRecording(id);
  forgetWaveform(id);
  await releaseEdition(id);
  await files.remove(folder);
}
