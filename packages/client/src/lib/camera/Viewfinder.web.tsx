/** The browser's camera, recorded in a format that the backend can copy into an MP4. */
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef
} from 'react';

import {
  type Camera,
  VIDEO_BITS_PER_SECOND,
  type ViewfinderProps
} from './contract';

/** The first plays on every phone too. */
const FORMATS = ['video/mp4;codecs=avc1', 'video/mp4;codecs=vp9'];

const MIRROR: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
  transform: 'scaleX(-1)'
};

function cameraOf(stream: MediaStream): Camera {
  const mimeType = FORMATS.find((type) => MediaRecorder.isTypeSupported(type));
  if (!mimeType) throw new Error('This browser cannot record an MP4');
  return {
    film: (until, onRolling) =>
      new Promise((resolve, reject) => {
        const recorder = new MediaRecorder(stream, {
          mimeType,
          videoBitsPerSecond: VIDEO_BITS_PER_SECOND
        });
        const fail = (): void => reject(new Error('Nothing was filmed'));
        recorder.onerror = fail;
        recorder.ondataavailable = ({ data }) =>
          data.size > 0 ? resolve(data) : fail();
        recorder.start();
        onRolling();
        void until.then(() => recorder.stop());
      })
  };
}

export function Viewfinder({
  onReady,
  onError
}: ViewfinderProps): ReactElement {
  const view = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'user', height: 720 }
    });
    opening
      .then((stream) => {
        if (!view.current) return;
        view.current.srcObject = stream;
        onReady(cameraOf(stream));
      })
      .catch(onError);
    return () =>
      void opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined
      );
  }, [onReady, onError]);

  return <video ref={view} autoPlay muted playsInline style={MIRROR} />;
}
