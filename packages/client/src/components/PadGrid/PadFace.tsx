/** What a pad looks like. Its parts follow the size of its cell. */
import { slotOf } from 'logic';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useReducedMotion
} from 'react-native-reanimated';
import type { Pad, SceneIndex } from 'shared';

import { SPACE, TYPE, useTheme } from '../../theme';
import { KeyCap } from '../controls/KeyCap';
import { padShortcut } from '../controls/shortcuts';
import { STAGE_TEXT_SCALE } from '../controls/StageText';
import { type Grid, padRect } from './geometry';
import { LoopRing } from './LoopRing';
import { padColors } from './padColors';
import { PadGround } from './PadGround';
import { PadSymbol } from './PadSymbol';
import { TargetOutline, type Targets } from './TargetOutline';
import { type Board, useScene } from './useBoard';
import { usePadGlow } from './usePadGlow';

/** Below this, a pad's shorter side has room for only a small label. */
const ROOMY_PT = 96;
const LARGE_PT = 180;

export interface PadFaceProps {
  board: Board;
  pad: Pad;
  scene: SceneIndex;
  grid: Grid;
  isHeld: DerivedValue<boolean>;
  targets?: Targets;
}

/** Keeps the other scene's names from whoever reads or searches the screen. */
function WhileShown(
  props: Pick<PadFaceProps, 'board' | 'scene'> & { children: ReactNode }
): ReactNode {
  return useScene(props.board) === props.scene && props.children;
}

export const PadFace = memo(function PadFace(
  props: PadFaceProps
): ReactElement {
  const { board, pad, scene, grid, isHeld, targets } = props;
  const slot = slotOf(scene, pad.index);
  const cell = padRect(pad.index, grid);
  const { canvas, text } = useTheme().colors;
  const shades = useMemo(() => padColors(pad.color), [pad.color]);
  const glow = usePadGlow(board, slot);
  const { isBright } = glow;
  const heldScale = useReducedMotion() ? 1 : 0.955;

  const press = useAnimatedStyle(() => ({
    transform: [{ scale: isHeld.get() ? heldScale : 1 }]
  }));
  const ink = useAnimatedStyle(() => ({
    color: isBright.get() ? canvas : text
  }));

  const side = Math.min(cell.width, cell.height);
  const isRoomy = side >= ROOMY_PT;
  const isNarrow = cell.width < ROOMY_PT && cell.height > cell.width * 1.2;
  const ringSize = 2 * Math.round(Math.min(side, LARGE_PT) * 0.215);
  const type =
    side >= LARGE_PT ? TYPE.title : isRoomy ? TYPE.strong : TYPE.caption;

  return (
    <Animated.View aria-hidden style={[styles.face, press]}>
      <PadGround shades={shades} glow={glow} badgeSize={isRoomy ? 18 : 14} />
      <View
        style={[
          styles.middle,
          !isRoomy && styles.raised,
          isNarrow && styles.raisedMore
        ]}>
        {pad.mode === 'loop' && (
          <LoopRing
            board={board}
            slot={slot}
            size={ringSize}
            shades={shades}
            glow={glow}
          />
        )}
        <PadSymbol
          mode={pad.mode}
          size={ringSize * (pad.mode === 'loop' ? 0.5 : 0.6)}
          color={shades.lit}
          glow={glow}
        />
      </View>
      <Animated.Text
        numberOfLines={isNarrow ? 2 : 1}
        maxFontSizeMultiplier={STAGE_TEXT_SCALE}
        style={[type, isRoomy ? styles.name : styles.smallName, ink]}>
        <WhileShown board={board} scene={scene}>
          {pad.name}
        </WhileShown>
      </Animated.Text>
      <KeyCap
        shortcut={padShortcut(pad.index, grid.columns)}
        style={[styles.key, ink]}
      />
      {targets && <TargetOutline targets={targets} slot={slot} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'flex-end' },
  middle: {
    ...StyleSheet.absoluteFill,
    bottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center'
  },
  raised: { bottom: SPACE.lg },
  raisedMore: { bottom: SPACE.xl },
  name: { marginHorizontal: SPACE.sm + 2, marginBottom: SPACE.sm + 2 },
  smallName: { marginHorizontal: SPACE.sm - 1, marginBottom: SPACE.xs + 1 },
  key: { top: SPACE.sm - 2, right: SPACE.sm, fontSize: TYPE.section.fontSize }
});
