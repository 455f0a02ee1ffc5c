/** Picks up, at start-up, whatever a crash, a kill or a full disk left unfinished. */
import { wavBytes } from 'logic';

import { reportError } from '../../lib/crashReports';
import { files } from '../files';
import { holdEdition } from '../packs';
import { TAKES_FOLDER, takePaths } from './folder';
import { readLog } from './loading';
import { addRecording, allRecordings, findRecording } from './recordings';
import { deleteTake } from './removal';
import { saveTake } from './saving';

/** For a folder without an entry. A log that cannot be read is left as it is. */
async function recover(id: string): Promise<void> {
  const { log, audio } = takePaths(id);
  const take = (await files.size(log)) ? await readLog(id) : null;
  if (!take?.frames) return deleteTake(id);
  const hasWav = (await files.size(audio)) === wavBytes(take.frames);
  addRecording(id, take, hasWav ? audio : null);
  if (!hasWav) holdEdition(id, take.origin);
}

export async function recoverTakes(): Promise<void> {
  for (const id of await files.list(TAKES_FOLDER)) {
    if (!findRecording(id)) await recover(id).catch(reportError);
  }
  const waiting = allRecordings().filter(
    ({ isSaved, audioPath }) => isSaved && audioPath === null
  );
  // A failure shows on the track itself.
  await Promise.allSettled(waiting.map(({ id }) => saveTake(id)));
}
