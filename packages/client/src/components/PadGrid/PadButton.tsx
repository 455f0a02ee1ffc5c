/**
 * The part of a pad that changes with the scene: its spoken name, and which of its
 * two faces shows. Both stay mounted and all else is prepared, since a hit by
 * another finger has to wait for this render.
 */
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { t } from '../../i18n';
import { SPACE } from '../../theme';
import { speakState } from '../controls/assistive';
import { type Board, useScene } from './useBoard';

export const PAD_INSET = SPACE.xs;

/** The pad in one scene. */
export interface PadSide {
  slot: number;
  isLoop: boolean;
  label: string;
  face: ReactElement;
}

export interface PadButtonProps extends ViewProps {
  board: Board;
  /** By scene. */
  sides: PadSide[];
}

/** A one-shot is over too soon for its playing to be worth a word. */
function useSpokenState(
  { lightsStore }: Board,
  side: PadSide | undefined
): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    if (!side) return;
    const { slot, isLoop } = side;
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
  }, [lightsStore, side]);
  return view;
}

export function PadButton({
  board,
  sides,
  ...rest
}: PadButtonProps): ReactElement {
  const shown = sides[useScene(board)];
  const view = useSpokenState(board, shown);
  return (
    <View ref={view} role='button' aria-label={shown?.label} {...rest}>
      {sides.map((side) => (
        <View
          key={side.slot}
          testID={side === shown ? 'shown-face' : undefined}
          style={[styles.face, side !== shown && styles.hidden]}>
          {side.face}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    ...StyleSheet.absoluteFill,
    margin: PAD_INSET,
    pointerEvents: 'none'
  },
  hidden: { opacity: 0 }
});
