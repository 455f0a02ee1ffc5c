/** The middle of a pad: a loop or a one-shot, in the ink that its glow needs. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Pad } from 'shared';

import { Icon } from '../Icon';
import type { PadGlow } from './usePadGlow';

export interface PadSymbolProps {
  mode: Pad['mode'];
  size: number;
  color: string;
  glow: PadGlow;
}

export function PadSymbol({
  mode,
  size,
  color,
  glow: { isBright, isSilenced }
}: PadSymbolProps): ReactElement {
  const colored = useAnimatedStyle(() => ({
    opacity: isBright.get() ? 0 : isSilenced.get() ? 0.45 : 1
  }));
  const dark = useAnimatedStyle(() => ({ opacity: isBright.get() ? 1 : 0 }));
  return (
    <>
      <Animated.View style={[styles.layer, colored]}>
        <Icon name={mode} size={size} color={color} />
      </Animated.View>
      <Animated.View style={[styles.layer, dark]}>
        <Icon name={mode} size={size} tone='canvas' />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
