/** One pad as a control: for fingers, for the keyboard and for a screen reader. */
import { slotOf } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { pressProps } from '../controls/assistive';
import { useShortcut } from '../controls/keyboard';
import { padShortcut } from '../controls/shortcuts';
import type { Finger } from './fingers';
import { type Grid, padRect } from './geometry';
import { PadButton } from './PadButton';
import { PadFace } from './PadFace';
import type { Targets } from './TargetOutline';
import type { Board } from './useBoard';
import { type PadActions, usePadTouches } from './usePadTouches';

export interface PadCellProps {
  board: Board;
  index: number;
  grid: Grid;
  fingers: SharedValue<Finger[]>;
  actions: PadActions;
  onSettings?: (slot: number) => void;
  targets?: Targets;
}

export function PadCell(props: PadCellProps): ReactElement {
  const { board, index, grid, fingers, actions, onSettings, targets } = props;
  const { t } = useTranslation();
  const gesture = usePadTouches(index, grid, fingers, actions);
  const isHeld = useDerivedValue(() =>
    fingers.get().some((finger) => finger.pad === index)
  );

  const play = (): void => actions.land(index, Date.now());
  const settings = onSettings && {
    label: t('pads.settings.open'),
    onPress: () => onSettings(slotOf(board.scene(), index))
  };
  useShortcut(padShortcut(index, grid.columns), (isShifted) =>
    isShifted && settings ? settings.onPress() : play()
  );

  const sides = board.instrument.preset.scenes.flatMap(
    ({ index: scene, pads }) => {
      const pad = pads[index];
      if (!pad) return [];
      return {
        slot: slotOf(scene, index),
        isLoop: pad.mode === 'loop',
        label: t(`pads.pad.${pad.mode}`, { name: pad.name }),
        face: <PadFace {...{ board, pad, scene, grid, isHeld, targets }} />
      };
    }
  );
  const { x, y, ...cell } = padRect(index, grid);
  return (
    <View style={[styles.place, cell, { left: x, top: y }]}>
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <PadButton
          testID={`pad-${index}`}
          board={board}
          sides={sides}
          {...pressProps(play, settings)}
          style={cell}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ place: { position: 'absolute' } });
