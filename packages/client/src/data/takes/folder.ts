/** A take's files lie in `takes/<id>/`. Its name is never part of a path. */
export const TAKES_FOLDER = 'takes';

export const AUDIO_TYPE = 'audio/wav';
export const VIDEO_TYPE = 'video/mp4';

export function takePaths(
  id: string
): Record<'folder' | 'log' | 'audio' | 'video', string> {
  const folder = `${TAKES_FOLDER}/${id}`;
  return {
    folder,
    log: `${folder}/log.jsonl`,
    audio: `${folder}/audio.wav`,
    video: `${folder}/video.mp4`
  };
}
