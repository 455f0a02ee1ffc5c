/** The notes, on one Skia canvas. It draws only while the run's time moves. */
import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { sceneChanges } from 'logic';
import { type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import { padColors } from '../../components/PadGrid';
import type { Run } from '../../components/Run';
import { drawNotes, type Sheet } from './drawNotes';
import type { Field } from './lanes';

/**
 * A browser never collects Skia's objects, so each frame frees the one before.
 * A phone does, and its JavaScript thread may still be reading that picture.
 */
const FREES_PICTURES = Platform.OS === 'web';

export interface FallingNotesProps {
  run: Run;
  field: Field;
}

export function FallingNotes({ run, field }: FallingNotesProps): ReactElement {
  const { board, piece, timeMs, hitAtMs } = run;
  const sheet = useMemo((): Sheet => {
    const pads = board.instrument.preset.scenes.flatMap((scene) => scene.pads);
    const colors = pads.map(({ color }) => Skia.Color(padColors(color).lit));
    const { chart } = piece;
    return { chart, changes: sceneChanges(chart), field, colors };
  }, [board, piece, field]);

  const { drawnScene } = board;
  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    drawNotes(recorder.beginRecording(), sheet, {
      nowMs: timeMs.get(),
      hitAtMs: hitAtMs.get(),
      scene: drawnScene.get()
    });
    const drawn = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return drawn;
  });
  useAnimatedReaction(
    () => picture.get(),
    (drawn, before) => {
      if (FREES_PICTURES && before !== drawn) before?.dispose();
    }
  );

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
});
