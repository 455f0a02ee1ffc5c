/** The door to vision-camera: the front camera, at 720p, without sound. */
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  type CameraVideoOutput,
  CommonResolutions,
  useVideoOutput
} from 'react-native-vision-camera';

import {
  type Camera,
  VIDEO_BITS_PER_SECOND,
  type ViewfinderProps
} from './contract';

/** iOS reports going to the background as an error, with this mark if the file is whole. */
const IS_WHOLE = /RecordingSuccessfullyFinishedKey ?= ?(true|1)/;

function cameraOf(output: CameraVideoOutput): Camera {
  return {
    async film(until, onRolling) {
      // The default there is HEVC, which many viewers could not play.
      if (Platform.OS === 'ios') {
        await output.setOutputSettings({ codec: 'h264' });
      }
      const recorder = await output.createRecorder({});
      const { filePath } = recorder;
      return new Promise((resolve, reject) => {
        const handleError = (error: Error): void =>
          IS_WHOLE.test(error.message) ? resolve(filePath) : reject(error);
        const roll = async (): Promise<void> => {
          await recorder.startRecording(resolve, handleError);
          onRolling();
          await until;
          // Refused if the system has stopped it; a callback above still comes.
          await recorder.stopRecording().catch(() => undefined);
        };
        roll().catch(reject);
      });
    }
  };
}

export function Viewfinder({
  onReady,
  onError
}: ViewfinderProps): ReactElement {
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: false,
    fileType: 'mp4'
  });
  return (
    <CameraView
      isActive
      device='front'
      outputs={[output]}
      resizeMode='cover'
      implementationMode='compatible'
      pointerEvents='none'
      style={StyleSheet.absoluteFill}
      onStarted={() => onReady(cameraOf(output))}
      onError={onError}
    />
  );
}
