/**
 * One pad as a control: for fingers, for the keyboard and for a screen reader.
 * Both scenes' faces stay mounted: rendering twelve anew would hold up the hit
 * that follows a change of scene.
 */
import { sceneOfSlot } from 'logic';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Pad } from 'shared';

import { SPACE } from '../../theme';
import { pressProps, speakState } from '../controls/assistive';
import { useShortcut } from '../controls/keyboard';
import { padShortcut } from '../controls/shortcuts';
import type { Finger } from './fingers';
import { type Grid, padRect } from './geometry';
import { PadFace } from './PadFace';
import type { Targets } from './TargetOutline';
import type { Board } from './useBoard';
import { type PadActions, usePadTouches } from './usePadTouches';

export const PAD_INSET = SPACE.xs;

export interface PadCellProps {
  board: Board;
  pad: Pad;
  slot: number;
  grid: Grid;
  fingers: SharedValue<Finger[]>;
  actions: PadActions;
  onSettings?: (slot: number) => void;
  targets?: Targets;
}

/** A one-shot is over too soon for its playing to be worth a word. */
function useSpokenState(
  { lightsStore }: Board,
  slot: number,
  isLoop: boolean
): RefObject<View | null> {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  useEffect(() => {
    let spoken: string | undefined;
    const speak = (): void => {
      const light = lightsStore.getState().pads[slot];
      if (!light || !view.current) return;
      const state = isLoop ? light.state : 'idle';
      if (spoken === `${state} ${light.isSilenced}`) return;
      spoken = `${state} ${light.isSilenced}`;
      const words = [
        isLoop && t(`pads.state.${state}`),
        light.isSilenced && t('pads.state.silenced')
      ];
      const text = words.filter(Boolean).join(', ');
      speakState(view.current, text, isLoop ? state !== 'idle' : undefined);
    };
    speak();
    return lightsStore.subscribe(speak);
  }, [lightsStore, slot, isLoop, t]);
  return view;
}

export function PadCell(props: PadCellProps): ReactElement {
  const { board, pad, slot, grid, fingers, actions, onSettings } = props;
  const { t } = useTranslation();
  const { index } = pad;
  const gesture = usePadTouches(index, grid, fingers, actions);
  const view = useSpokenState(board, slot, pad.mode === 'loop');
  const isHeld = useDerivedValue(() =>
    fingers.get().some((finger) => finger.pad === index)
  );

  const play = (): void => actions.land(index, Date.now());
  const settings = onSettings && {
    label: t('pads.settings.open'),
    onPress: () => onSettings(slot)
  };
  const shortcut = padShortcut(index, grid.columns);
  useShortcut(shortcut, (isShifted) =>
    isShifted && settings ? settings.onPress() : play()
  );

  const { x, y, ...cell } = padRect(index, grid);
  return (
    <View style={[styles.place, cell, { left: x, top: y }]}>
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <View
          ref={view}
          testID={`pad-${index}`}
          role='button'
          aria-label={t(`pads.pad.${pad.mode}`, { name: pad.name })}
          {...pressProps(play, settings)}
          style={cell}>
          {board.instrument.preset.scenes.map(({ index: scene, pads }) => {
            const face = pads[index];
            const isShown = scene === sceneOfSlot(slot);
            return (
              face && (
                <View
                  key={scene}
                  testID={isShown ? 'shown-face' : undefined}
                  style={[styles.face, !isShown && styles.hidden]}>
                  <PadFace
                    board={board}
                    pad={face}
                    scene={scene}
                    grid={grid}
                    isHeld={isHeld}
                    targets={props.targets}
                  />
                </View>
              )
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  face: {
    ...StyleSheet.absoluteFill,
    margin: PAD_INSET,
    pointerEvents: 'none'
  },
  hidden: { opacity: 0 }
});
