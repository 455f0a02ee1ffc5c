/** The two rows above the pads: the preset and its tools, then the scenes and Stop all. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Fill, Icon, Row } from '../../components';
import { SHORTCUTS } from '../../components/controls/shortcuts';
import { StageText } from '../../components/controls/StageText';
import {
  type Board,
  type Columns,
  SceneButtons
} from '../../components/PadGrid';
import { StageButton } from '../../components/StageButton';
import { SPACE } from '../../theme';
import { CameraButton, RecordButton } from '../Review/controls';
import { Tempo } from './Tempo';
import type { Tuning } from './tuning';

export interface TopBarProps {
  board: Board;
  tuning: Tuning;
  columns: Columns;
}

function MetronomeButton({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const { instrument, lightsStore } = board;
  return (
    <StageButton
      testID='metronome'
      icon='metronome'
      label={t('pads.metronome')}
      shortcut={SHORTCUTS.metronome}
      isSelected={useStore(lightsStore, (lights) => lights.isMetronomeOn)}
      onPress={() =>
        instrument.setMetronome(!instrument.lights().isMetronomeOn)
      }
    />
  );
}

function SequencerButton({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packId, id: presetId } = board.instrument.preset;
  const isOn = useStore(board.lightsStore, (lights) => lights.isSequencerOn);
  return (
    <StageButton
      testID='open-sequencer'
      icon='sequencer'
      label={t('pads.sequencer')}
      isSelected={isOn || undefined}
      actsOnLift
      onPress={() =>
        navigation.navigate('Sequencer', {
          packId,
          presetId,
          scene: board.scene()
        })
      }
    />
  );
}

export function TopBar({ board, tuning, columns }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { instrument } = board;
  return (
    <View style={styles.bar}>
      <Row>
        <StageButton
          testID='pads-back'
          icon='back'
          label={t('common.back')}
          actsOnLift
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
        <Fill>
          <StageText role='heading' variant='title'>
            {instrument.preset.name}
          </StageText>
          <Tempo board={board} tuning={tuning} />
        </Fill>
        <MetronomeButton board={board} />
        <RecordButton instrument={instrument} />
        <SequencerButton board={board} />
      </Row>
      <Row>
        <SceneButtons board={board} columns={columns} />
        <CameraButton />
        <StageButton
          testID='stop-all'
          label={t('pads.stopAll')}
          shortcut={SHORTCUTS.stopAll}
          onPress={() => instrument.stopAll()}
          style={styles.stopAll}>
          <Icon name='stop' size={16} isFilled />
          <StageText variant='caption' maxFontSizeMultiplier={1.1}>
            {t('pads.stopAll')}
          </StageText>
        </StageButton>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm },
  stopAll: { paddingHorizontal: SPACE.md },
  back: {
    marginLeft: -SPACE.md,
    marginRight: -SPACE.md,
    backgroundColor: 'transparent'
  }
});
