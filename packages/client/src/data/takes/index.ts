export { beginTake, type LiveTake, type TakeOutcome } from './capture';
export { describeTakeFault, NoRoomError, TakeDeletedError } from './faults';
export { AUDIO_TYPE, VIDEO_TYPE } from './folder';
export { openTake, storedWaveform } from './loading';
export {
  allRecordings,
  findRecording,
  updateRecording,
  useRecording,
  useRecordingIds
} from './recordings';
export { recoverTakes } from './recovery';
export { deleteTake } from './removal';
export { type SavedRecording, saveTake, useSaveState } from './saving';
export { uploadTake } from './upload';
