/** The row under the steps: play, swing and the pattern's length. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SWING_PERCENT } from 'shared';

import { Icon, Row } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { StageButton } from '../../components/StageButton';
import { SwipeFader } from '../../components/SwipeFader';
import type { Sequencer } from './useSequencer';

const LENGTHS = [16, 32] as const;
const HEIGHT = 52;

export function Controls(sequencer: Sequencer): ReactElement {
  const { t } = useTranslation();
  const { pattern, isPlaying } = sequencer;
  const action = isPlaying ? 'stop' : 'play';
  return (
    <Row style={styles.row}>
      <StageButton
        testID='sequencer-play'
        label={t(`tracks.sequencer.${action}`)}
        isSelected={isPlaying || undefined}
        onPress={sequencer.togglePlaying}
        style={styles.play}>
        <Icon name={action} isFilled tone={isPlaying ? 'onAccent' : 'text'} />
      </StageButton>
      <SwipeFader
        testID='sequencer-swing'
        label={t('tracks.sequencer.swing')}
        value={pattern.swing}
        min={0}
        max={MAX_SWING_PERCENT}
        neutral={0}
        stride={5}
        format={(percent) => t('tracks.sequencer.percent', { percent })}
        onChange={sequencer.trySwing}
        onSettle={sequencer.setSwing}
        style={styles.swing}
      />
      {LENGTHS.map((length) => (
        <StageButton
          key={length}
          testID={`sequencer-length-${length}`}
          label={t('tracks.sequencer.length', { length })}
          isSelected={pattern.length === length}
          isSelectedWhite
          actsOnLift
          onPress={() => void sequencer.setLength(length)}>
          <StageText
            variant='figure'
            tone={pattern.length === length ? 'canvas' : 'text'}>
            {length}
          </StageText>
        </StageButton>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: HEIGHT, alignItems: 'stretch' },
  play: { width: HEIGHT },
  swing: { flex: 1 }
});
