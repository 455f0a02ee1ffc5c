/** react-native-web's RefreshControl does nothing. The list arrives as this one's child. */
import { type ReactElement, type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

import { TARGET, useTheme } from '../theme';

const PULL_DISTANCE = 2 * TARGET;
const COLUMN = {
  display: 'flex',
  flexDirection: 'column',
  minHeight: 0
} as const;

export function PullToRefresh({
  refreshing,
  onRefresh,
  children
}: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  const startY = useRef(Infinity);
  const [pulled, setPulled] = useState(0);
  const height = refreshing ? TARGET : pulled * TARGET;
  const fingerY = (event: TouchEvent): number => event.touches[0]?.clientY ?? 0;

  function handleStart(event: TouchEvent): void {
    const isAtTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = isAtTop ? fingerY(event) : Infinity;
  }

  function handleMove(event: TouchEvent): void {
    const share = (fingerY(event) - startY.current) / PULL_DISTANCE;
    setPulled(Math.min(Math.max(share, 0), 1));
  }

  function handleEnd(): void {
    if (pulled === 1 && !refreshing) onRefresh?.();
    setPulled(0);
  }

  return (
    <div
      style={{ ...COLUMN, flex: 1 }}
      onTouchStart={handleStart}
      onTouchMove={handleMove}
      onTouchEnd={handleEnd}
      onTouchCancel={() => setPulled(0)}>
      {height > 0 && (
        <ActivityIndicator
          color={colors.muted}
          style={{ height, opacity: height / TARGET }}
        />
      )}
      {children}
    </div>
  );
}
