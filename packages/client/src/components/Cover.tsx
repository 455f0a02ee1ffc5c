/** A pack's cover: from the disk when it is there, so that it shows offline. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import type { Pack } from 'shared';

import { useInstalledPacks } from '../data/packs';
import { mediaUrl } from '../lib/api';
import { useIsOnline } from '../lib/connection';
import { useTheme } from '../theme';

export interface CoverProps extends ViewProps {
  pack: Pack;
}

/** Fills the size given in `style`. Its children lie over it. */
export function Cover({
  pack,
  style,
  children,
  ...rest
}: CoverProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const installed = useInstalledPacks()?.get(pack.id);
  const isOutdated = isOnline && installed?.pack.coverUrl !== pack.coverUrl;
  const uri = (!isOutdated && installed?.cover?.uri) || mediaUrl(pack.coverUrl);
  return (
    <View
      {...rest}
      style={[styles.frame, { backgroundColor: colors.border }, style]}>
      <Image
        // Otherwise the last pack's cover would show until this one has loaded.
        key={uri}
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
