/**
 * What lies behind a pad's symbol and name. Each state is a layer drawn once and
 * then only faded, so the music moves it without a render or a layout.
 */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../theme';
import { Icon } from '../Icon';
import type { PadColors } from './padColors';
import type { PadGlow } from './usePadGlow';

export interface PadGroundProps {
  shades: PadColors;
  glow: PadGlow;
  badgeSize: number;
}

export function PadGround({
  shades,
  glow: { fill, isWaiting, isSilenced },
  badgeSize
}: PadGroundProps): ReactElement {
  const idle = useAnimatedStyle(() => ({
    opacity: isWaiting.get() ? 0 : isSilenced.get() ? 0.4 : 1
  }));
  const waiting = useAnimatedStyle(() => ({
    opacity: isWaiting.get() ? 1 : 0
  }));
  const lit = useAnimatedStyle(() => ({ opacity: fill.get() }));
  const silenced = useAnimatedStyle(() => ({
    opacity: isSilenced.get() ? 1 : 0
  }));
  const halo = `0 0 14px ${shades.halo}`;

  return (
    <>
      <Animated.View
        style={[
          styles.layer,
          styles.idle,
          { backgroundColor: shades.idle, borderColor: shades.edge },
          idle
        ]}
      />
      <Animated.View
        testID='light-waiting'
        style={[
          styles.layer,
          styles.waiting,
          { backgroundColor: shades.queued, borderColor: shades.lit },
          waiting
        ]}
      />
      <Animated.View
        testID='light-playing'
        style={[
          styles.layer,
          { backgroundColor: shades.lit, boxShadow: halo },
          lit
        ]}
      />
      <Animated.View testID='light-silenced' style={[styles.badge, silenced]}>
        <Icon name='muted' size={badgeSize} tone='muted' />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card },
  idle: { borderWidth: 1 },
  waiting: { borderWidth: 2, borderStyle: 'dashed' },
  badge: { position: 'absolute', top: SPACE.sm - 2, left: SPACE.sm - 1 }
});
