/** Keyboard shortcuts, for the screen in front. */
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Shortcut } from './shortcuts';

/** A browser cannot tell, but a device with a mouse has one. */
export const HAS_KEYBOARD = matchMedia('(any-hover: hover)').matches;

function isForThePage(event: KeyboardEvent): boolean {
  if (event.ctrlKey || event.metaKey || event.altKey) return false;
  const { target } = event;
  return !(target instanceof Element && target.closest('input, [aria-modal]'));
}

export function useShortcut(
  shortcut: Shortcut | undefined,
  onPress: (isShifted: boolean) => void
): void {
  const navigation = useNavigation();
  const handlePress = useLatestCallback(onPress);
  const { code, repeats = false } = shortcut ?? {};

  useLayoutEffect(() => {
    if (code === undefined) return;
    const handleKey = (event: KeyboardEvent): void => {
      if (event.code !== code || !isForThePage(event)) return;
      if (!navigation.isFocused()) return;
      if (repeats || !event.repeat) handlePress(event.shiftKey);
      event.preventDefault();
    };
    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  }, [code, repeats, navigation, handlePress]);
}
