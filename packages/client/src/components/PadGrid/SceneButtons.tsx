/** The A and B buttons. They change what is in view, and never what is heard. */
import { slotOf } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PADS_PER_SCENE } from 'shared';

import { SPACE } from '../../theme';
import { SHORTCUTS } from '../controls/shortcuts';
import { StageText } from '../controls/StageText';
import { Row } from '../Row';
import { StageButton } from '../StageButton';
import type { Columns } from './geometry';
import { SceneMap } from './SceneMap';
import { TargetOutline, type Targets } from './TargetOutline';
import { type Board, useScene } from './useBoard';

const SCENES = [
  { scene: 0, testID: 'scene-a', shortcut: SHORTCUTS.sceneA },
  { scene: 1, testID: 'scene-b', shortcut: SHORTCUTS.sceneB }
] as const;

export interface SceneButtonsProps {
  board: Board;
  /** The shape of the maps; match it to the grid's. */
  columns?: Columns;
  /** Outlines the other scene's button when one of its pads is wanted. */
  targets?: Targets;
}

export function SceneButtons({
  board,
  columns = 3,
  targets
}: SceneButtonsProps): ReactElement {
  const { t } = useTranslation();
  const shown = useScene(board);

  return (
    <Row style={styles.row}>
      {SCENES.map(({ scene, ...button }) => {
        const isShown = scene === shown;
        const letter = t(`pads.sceneLetter.${scene}`);
        return (
          <StageButton
            key={scene}
            {...button}
            label={t('pads.scene', { letter })}
            isSelected={isShown}
            isSelectedWhite
            onPress={() => board.showScene(scene)}
            style={styles.button}>
            <StageText variant='title' tone={isShown ? 'canvas' : 'muted'}>
              {letter}
            </StageText>
            <SceneMap board={board} scene={scene} columns={columns} />
            {targets && !isShown && (
              <TargetOutline
                targets={targets}
                slot={slotOf(scene, 0)}
                count={PADS_PER_SCENE}
              />
            )}
          </StageButton>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  button: { flex: 1, flexDirection: 'row', gap: SPACE.sm }
});
