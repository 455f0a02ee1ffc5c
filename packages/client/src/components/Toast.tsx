/**
 * One short message at a time, raised from anywhere. It shows at the top, clear
 * of the keyboard, and only its buttons take touches.
 */
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADIUS, READING_WIDTH, SPACE, TARGET, useTheme } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const useToast = create<{ message: string; action?: ToastAction } | null>(
  () => null
);

export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ message, action }, true);
}

function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.dock, { top: top + TARGET + SPACE.lg }]}>
      <View
        testID='toast'
        role='alert'
        style={[
          styles.toast,
          { backgroundColor: colors.wash, borderColor: colors.link }
        ]}>
        <Text variant='strong' style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            testID='toast-action'
            kind='link'
            isCompact
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none'
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    pointerEvents: 'box-none'
  },
  message: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.lg,
    pointerEvents: 'none'
  }
});
