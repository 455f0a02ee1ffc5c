/** What the app knows of a camera, a phone's or a browser's. It never uses the microphone. */

/** Low, since iOS holds a whole upload in memory. */
export const VIDEO_BITS_PER_SECOND = 1_500_000;

/** A silent MP4, as `files.adopt` takes it. */
export type VideoFile = string | Blob;

export interface Camera {
  /**
   * Films until `until` resolves, or the system takes the camera away, and
   * resolves with the finished file. `onRolling` marks its first frame.
   */
  film(until: Promise<unknown>, onRolling: () => void): Promise<VideoFile>;
}

/** The camera runs while its viewfinder is mounted, which fills its parent. Keep both stable. */
export interface ViewfinderProps {
  onReady: (camera: Camera) => void;
  onError: (error: unknown) => void;
}
