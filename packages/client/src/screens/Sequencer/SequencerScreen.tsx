/** One scene's step pattern, over the pad screen and on its instrument. Leaving stops nothing. */
import { useNavigation } from '@react-navigation/native';
import { hasSteps } from 'logic';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SceneIndex } from 'shared';

import { type Instrument, sound } from '../../audio';
import { Button, EmptyState, Fill, IconButton, Row } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { useEveryFrame } from '../../lib/useEveryFrame';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { Controls } from './Controls';
import { StepGrid } from './StepGrid';
import { useSequencer } from './useSequencer';

interface EditorProps {
  instrument: Instrument;
  scene: SceneIndex;
}

function Editor({ instrument, scene }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sequencer = useSequencer(instrument, scene);
  const playhead = useSharedValue<number | null>(null);
  useEveryFrame(sequencer.isPlaying, () =>
    playhead.set(instrument.playhead(scene))
  );

  const { name, scenes } = instrument.preset;
  const letter = t(`pads.sceneLetter.${scene}`);
  return (
    <Fill
      style={{
        gap: SPACE.sm,
        marginTop: top + SPACE.sm,
        marginBottom: bottom + SPACE.sm,
        marginLeft: left + SPACE.md,
        marginRight: right + SPACE.md
      }}>
      <Row>
        <IconButton
          testID='sequencer-back'
          icon='back'
          tone='text'
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
        <Fill>
          <StageText role='heading' variant='title'>
            {t('tracks.sequencer.title')}
          </StageText>
          <StageText variant='secondary' tone='muted'>
            {t('tracks.sequencer.subtitle', { letter, preset: name })}
          </StageText>
        </Fill>
        <Button
          testID='sequencer-clear'
          kind='link'
          isCompact
          label={t('tracks.sequencer.clear')}
          disabled={!hasSteps(sequencer.pattern)}
          onPress={() => void sequencer.clear()}
        />
      </Row>
      <StepGrid
        pads={scenes[scene].pads}
        pattern={sequencer.pattern}
        playhead={playhead}
        onToggle={sequencer.toggleStep}
      />
      <Controls {...sequencer} />
    </Fill>
  );
}

export function SequencerScreen({
  navigation,
  route
}: ScreenProps<'Sequencer'>): ReactElement {
  const { t } = useTranslation();
  const [instrument] = useState(() => sound.instrument());
  return instrument ? (
    <Editor instrument={instrument} scene={route.params.scene} />
  ) : (
    <EmptyState
      icon='sequencer'
      title={t('tracks.sequencer.closed')}
      action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({
  back: { marginHorizontal: -SPACE.md }
});
