/** A list's `refreshControl`, in the theme's colours. */
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.muted}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
