/** One take: listen to it, name it, then save, share or delete it. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from 'shared';

import { sound } from '../../audio';
import { Button, Page, Text, Toggle } from '../../components';
import { findRecording, useRecording } from '../../data/takes';
import type { ScreenProps } from '../../navigation/routes';
import { chooseCamera, useIsCameraChosen } from '../../state/cameraChoice';
import { describeTake } from './describeTake';
import { LogPlayer } from './LogPlayer';
import { NameField } from './NameField';
import { SaveControl } from './SaveControl';
import { ShareControl } from './ShareControl';
import { askToDelete, askToSave, discard, save, shareWav } from './takeActions';
import { WavPlayer } from './WavPlayer';

function useAskBeforeLeaving({ id, isSaved }: Recording): void {
  const navigation = useNavigation();
  usePreventRemove(!isSaved, ({ data }) => {
    void askToSave().then((answer) => {
      if (answer === 'discard') discard(id);
      if (answer !== 'save') return;
      save(id, () => false);
      if (findRecording(id)?.isSaved) navigation.dispatch(data.action);
    });
  });
}

function Review({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A WAV that is finished while the log plays must not cut it off.
  const [audioPath] = useState(recording.audioPath);
  const [isSharing, setIsSharing] = useState(false);
  useAskBeforeLeaving(recording);

  const handleShare = (): void => {
    setIsSharing(true);
    void shareWav(recording.id, () => navigation.isFocused()).then(() =>
      setIsSharing(false)
    );
  };

  return (
    <Page>
      <NameField {...recording} />
      <Text variant='secondary' tone='muted'>
        {describeTake(recording)}
      </Text>
      {audioPath === null ? (
        <LogPlayer recording={recording} />
      ) : (
        <WavPlayer recording={{ ...recording, audioPath }} />
      )}
      <SaveControl {...recording} />
      <ShareControl {...recording} />
      <Button
        testID='take-share-file'
        kind='secondary'
        icon='share'
        label={t('tracks.review.shareFile')}
        isBusy={isSharing}
        onPress={handleShare}
      />
      <Toggle
        testID='take-camera'
        label={t('tracks.camera.choose')}
        isOn={useIsCameraChosen()}
        onChange={chooseCamera}
      />
      <Button
        testID='take-delete'
        kind='danger'
        icon='trash'
        isCompact
        label={t('common.delete')}
        onPress={() => void askToDelete(recording)}
      />
    </Page>
  );
}

export function ReviewScreen({
  navigation,
  route
}: ScreenProps<'Review'>): ReactElement | null {
  const recording = useRecording(route.params.takeId);
  const isDeleted = !recording;

  useEffect(() => {
    // The pads beneath would play over the take.
    sound.instrument()?.stopAll();
    // On iOS 26 a drag along the waveform would otherwise be Back.
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return recording ? <Review key={recording.id} recording={recording} /> : null;
}
