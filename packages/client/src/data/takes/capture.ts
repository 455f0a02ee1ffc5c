/**
 * A take while it is being played. The engine hands over what it played about
 * once a second, and that goes straight to the log. Capture begins before the
 * disk has answered, so a pad hit together with Record is in the take.
 */
import {
  encodeLogLine,
  MAX_TAKE_FRAMES,
  MIN_FREE_BYTES_TO_RECORD
} from 'logic';
import uuid from 'react-native-uuid';
import {
  type Preset,
  type Recording,
  TAKE_LOG_VERSION,
  type TakeLogLine,
  type TakeOrigin
} from 'shared';

import type { Instrument, TakeEnd } from '../../audio';
import type { Camera } from '../../lib/camera';
import { reportError } from '../../lib/crashReports';
import { files } from '../files';
import { type Edition, holdEdition } from '../packs';
import { requireRoom } from './faults';
import { filmTake, type Footage } from './footage';
import { takePaths } from './folder';
import { addRecording } from './recordings';
import { deleteTake } from './removal';

export type EndReason = TakeEnd | 'diskFull';

export interface TakeOutcome {
  reason: EndReason;
  /** Null if nothing reached the disk. */
  recording: Recording | null;
  isVideoLost: boolean;
}

export interface LiveTake {
  /** Rejects if the take cannot be written. It has then stopped and left nothing. */
  opened: Promise<void>;
  /** Resolves when the capture ends, for whatever reason. */
  ended: Promise<unknown>;
  elapsedMs(): number;
  /** Films the rest of the take. Only the first call counts. */
  film(camera: Camera): void;
  stop(): void;
  /** Once it has ended: waits for its files, and lists it in My tracks. */
  keep(): Promise<TakeOutcome>;
}

function originOf(preset: Preset, edition: Edition): TakeOrigin {
  const createdAt = new Date().toISOString();
  const { id: presetId, name: presetName } = preset;
  const { packId, archiveSha256 } = edition;
  return { createdAt, packId, archiveSha256, presetId, presetName };
}

function log(id: string, line: TakeLogLine): Promise<void> {
  return files.append(takePaths(id).log, encodeLogLine(line));
}

async function openLog(id: string, origin: TakeOrigin): Promise<void> {
  await requireRoom(MIN_FREE_BYTES_TO_RECORD);
  try {
    await log(id, { type: 'origin', v: TAKE_LOG_VERSION, ...origin });
    holdEdition(id, origin);
  } catch (error) {
    await deleteTake(id);
    throw error;
  }
}

/** The video's offset, or null if the video was lost. */
async function keepVideo(id: string, footage: Footage): Promise<number | null> {
  try {
    const { file, offsetMs } = await footage();
    await files.adopt(file, takePaths(id).video);
    // Only recovery reads this line, so the video is kept without it.
    await log(id, { type: 'filmed', offsetMs }).catch(reportError);
    return offsetMs;
  } catch (error) {
    reportError(error);
    return null;
  }
}

export function beginTake(instrument: Instrument, edition: Edition): LiveTake {
  const id = uuid.v4();
  const origin = originOf(instrument.preset, edition);
  const opened = openLog(id, origin);
  // One refusal refuses every later line: a take with a hole is not what was heard.
  let written = opened;
  let frames = 0;
  let footage: Footage | undefined;
  let onEnd: (reason: TakeEnd) => void;
  const ended = new Promise<TakeEnd>((resolve) => (onEnd = resolve));

  const capture = instrument.startTake({
    maxFrames: MAX_TAKE_FRAMES,
    onEnd: (reason) => onEnd(reason),
    onCommands(commands, framesSoFar) {
      written = written.then(async () => {
        await log(id, { type: 'played', frames: framesSoFar, commands });
        frames = framesSoFar;
      });
      written.catch(() => capture.stop());
    }
  });
  const elapsedMs = (): number => capture.elapsedMs();

  async function keep(): Promise<TakeOutcome> {
    const reason = await written.then<EndReason, EndReason>(
      () => ended,
      () => 'diskFull'
    );
    const videoOffsetMs = footage ? await keepVideo(id, footage) : null;
    const isVideoLost = footage !== undefined && videoOffsetMs === null;
    if (frames === 0) await deleteTake(id);
    const recording =
      frames === 0 ? null : addRecording(id, { origin, frames, videoOffsetMs });
    return { reason, recording, isVideoLost };
  }

  return {
    opened,
    ended,
    elapsedMs,
    film: (camera) => void (footage ??= filmTake(camera, elapsedMs, ended)),
    stop: () => capture.stop(),
    keep
  };
}
