/** The two buttons that the pad screen shows for recording. Each renders only itself. */
import { useIsFocused } from '@react-navigation/native';
import { formatDuration } from 'logic';
import { type ReactElement, Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Instrument } from '../../audio';
import { Icon, Text } from '../../components';
import { StageButton } from '../../components/StageButton';
import type { LiveTake } from '../../data/takes';
import { type Camera, Viewfinder } from '../../lib/camera';
import {
  chooseCamera,
  dropCamera,
  useIsCameraChosen
} from '../../state/cameraChoice';
import {
  isRecording,
  toggleRecording,
  useIsRecording,
  useLiveTake
} from '../../state/recorder';
import { TARGET, useTheme } from '../../theme';

const CLOCK_READ_EVERY_MS = 200;

function Elapsed({ take }: { take: LiveTake }): ReactElement {
  const [text, setText] = useState(formatDuration(0));
  useEffect(() => {
    const read = (): void => setText(formatDuration(take.elapsedMs()));
    const timer = setInterval(read, CLOCK_READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [take]);
  return (
    <Text
      testID='record-elapsed'
      variant='caption'
      tone='canvas'
      maxFontSizeMultiplier={1.2}
      style={styles.elapsed}>
      {text}
    </Text>
  );
}

export function RecordButton({
  instrument
}: {
  instrument: Instrument;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const take = useLiveTake();
  return (
    <StageButton
      testID='record'
      label={t(take ? 'tracks.record.stop' : 'tracks.record.start')}
      onPress={() => toggleRecording(instrument)}
      style={take && { backgroundColor: colors.danger }}>
      {take ? (
        <>
          <Icon name='stop' size={18} tone='canvas' isFilled />
          <Elapsed take={take} />
        </>
      ) : (
        <Icon name='record' tone='danger' isFilled />
      )}
    </StageButton>
  );
}

/** A camera that is slow to start joins the take late, and its offset says by how much. */
function TakeCamera(): ReactElement {
  const [camera, setCamera] = useState<Camera | null>(null);
  const take = useLiveTake();
  useEffect(() => {
    if (camera) take?.film(camera);
  }, [camera, take]);
  return (
    <Suspense>
      <Viewfinder onReady={setCamera} onError={dropCamera} />
    </Suspense>
  );
}

/** Chooses the camera before a take, and then is its viewfinder. */
export function CameraButton(): ReactElement {
  const { t } = useTranslation();
  const isChosen = useIsCameraChosen();
  const isFocused = useIsFocused();
  const isBusy = useIsRecording();
  return (
    <StageButton
      testID='camera'
      icon='camera'
      label={t('tracks.camera.choose')}
      isSelected={isChosen}
      disabled={isBusy && !isChosen}
      actsOnLift
      onPress={() => isRecording() || chooseCamera(!isChosen)}
      style={styles.camera}>
      {isChosen && (isFocused || isBusy) && <TakeCamera />}
    </StageButton>
  );
}

const styles = StyleSheet.create({
  elapsed: { fontVariant: ['tabular-nums'] },
  camera: { width: TARGET, overflow: 'hidden' }
});
