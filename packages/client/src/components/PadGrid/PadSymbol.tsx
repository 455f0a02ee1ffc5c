/** The middle of a pad: loop or one-shot, or a muted speaker while the mix silences it. */
import type { ReactElement, ReactNode } from 'react';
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

interface LayerProps {
  look: 'dim' | 'bright' | 'silenced';
  glow: PadGlow;
  children: ReactNode;
}

function Layer({ look, glow, children }: LayerProps): ReactElement {
  const { isBright, isSilenced } = glow;
  const shown = useAnimatedStyle(() => {
    const audible = isBright.get() ? 'bright' : 'dim';
    return {
      opacity: look === (isSilenced.get() ? 'silenced' : audible) ? 1 : 0
    };
  });
  return (
    <Animated.View style={[styles.layer, shown]}>{children}</Animated.View>
  );
}

export function PadSymbol({
  mode,
  size,
  color,
  glow
}: PadSymbolProps): ReactElement {
  return (
    <>
      <Layer look='dim' glow={glow}>
        <Icon name={mode} size={size} color={color} />
      </Layer>
      <Layer look='bright' glow={glow}>
        <Icon name={mode} size={size} tone='canvas' />
      </Layer>
      <Layer look='silenced' glow={glow}>
        <Icon name='muted' size={size} tone='muted' />
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
