/** A button beside the pads. It works while other fingers are playing. */
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { RADIUS, TARGET, useTheme } from '../theme';
import { pressProps, selectedProps } from './controls/assistive';
import { useShortcut } from './controls/keyboard';
import { KeyCap } from './controls/KeyCap';
import type { Shortcut } from './controls/shortcuts';
import {
  type Touch,
  type TouchHandlers,
  useTouches
} from './controls/useTouches';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';

export interface StageButtonProps {
  /** Spoken, not shown. */
  label: string;
  /** `atMs` is `Date.now()` as the finger arrived or lifted. */
  onPress: (atMs: number) => void;
  icon?: Glyph;
  children?: ReactNode;
  /** Leave it out for a button that is neither on nor off. */
  isSelected?: boolean;
  /** Selected as one of a set, in white, and not switched on, in the accent. */
  isSelectedWhite?: boolean;
  /** For what leaves the screen or asks a question. The rest act on touch-down. */
  actsOnLift?: boolean;
  disabled?: boolean;
  shortcut?: Shortcut;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function StageButton({
  label,
  onPress,
  icon,
  children,
  isSelected,
  isSelectedWhite = false,
  actsOnLift = false,
  disabled = false,
  shortcut,
  style,
  testID
}: StageButtonProps): ReactElement {
  const { colors } = useTheme();
  const landed = useSharedValue<Touch | null>(null);
  const handlePress = useLatestCallback((atMs: number) => {
    if (!disabled) onPress(atMs);
  });
  const pressNow = (): void => handlePress(Date.now());
  useShortcut(shortcut, pressNow);

  const handlers = useMemo<TouchHandlers>(
    () => ({
      onDown: (touch) => {
        'worklet';
        if (!actsOnLift) scheduleOnRN(handlePress, Date.now());
        landed.set(touch);
      },
      onUp: ({ id, x, y }, isCancelled) => {
        'worklet';
        const from = landed.get();
        if (from?.id !== id) return;
        landed.set(null);
        const isNear = Math.hypot(x - from.x, y - from.y) < TARGET;
        if (actsOnLift && isNear && !isCancelled)
          scheduleOnRN(handlePress, Date.now());
      }
    }),
    [actsOnLift, handlePress, landed]
  );
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : landed.get() ? 0.65 : 1
  }));
  const fill = isSelectedWhite ? 'text' : 'accent';
  const ink = isSelectedWhite ? 'canvas' : 'onAccent';

  return (
    <GestureDetector gesture={useTouches(handlers)} enableContextMenu={false}>
      <Animated.View
        testID={testID}
        role='button'
        aria-label={label}
        aria-disabled={disabled}
        {...selectedProps(isSelected)}
        {...pressProps(pressNow)}
        style={[
          styles.button,
          { backgroundColor: colors[isSelected ? fill : 'card'] },
          style,
          feedback
        ]}>
        {icon && <Icon name={icon} tone={isSelected ? ink : 'text'} />}
        {children}
        {shortcut && (
          <KeyCap
            shortcut={shortcut}
            style={isSelected && { color: colors[ink] }}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card
  }
});
