/** A user's picture, over a plain figure that shows until there is one. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { mediaUrl } from '../../lib/api';
import { RADIUS, useTheme } from '../../theme';

export interface AvatarProps {
  url: string | null;
  size?: number;
  testID?: string;
}

export function Avatar({ url, size = 32, testID }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      testID={testID}
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.wash }
      ]}>
      <Icon name='person' size={size * 0.6} tone='link' />
      {url !== null && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: mediaUrl(url) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill
  }
});
