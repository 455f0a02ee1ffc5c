/** Why a take cannot be recorded, played or saved, and how to tell the player. */
import { DamagedSampleError } from '../../audio';
import { t } from '../../i18n';
import { describeFailure } from '../../lib/describeFailure';
import { files } from '../files';
import { formatSize, PackMissingError } from '../packs';

export class NoRoomError extends Error {
  readonly neededBytes: number;

  constructor(neededBytes: number) {
    super(`${neededBytes} bytes must be free`);
    this.name = 'NoRoomError';
    this.neededBytes = neededBytes;
  }
}

export class DamagedTakeError extends Error {
  constructor(cause?: unknown) {
    super("The take's file is missing or damaged", { cause });
    this.name = 'DamagedTakeError';
  }
}

export class TakeDeletedError extends Error {
  constructor() {
    super('The take was deleted');
    this.name = 'TakeDeletedError';
  }
}

export async function requireRoom(neededBytes: number): Promise<void> {
  if ((await files.freeBytes()) < neededBytes) {
    throw new NoRoomError(neededBytes);
  }
}

/** For a take that exists. Anything unexpected is also reported. */
export function describeTakeFault(error: unknown): string {
  if (error instanceof NoRoomError) {
    return t('tracks.fault.noRoom', { size: formatSize(error.neededBytes) });
  }
  if (
    error instanceof PackMissingError ||
    error instanceof DamagedSampleError
  ) {
    return t('tracks.fault.noPack');
  }
  if (error instanceof DamagedTakeError) return t('tracks.fault.damaged');
  if (error instanceof TakeDeletedError) return t('tracks.fault.deleted');
  return describeFailure(error);
}
