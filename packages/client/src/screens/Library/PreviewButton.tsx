/** The round play button on a cover. Previews come from the backend, so it hides offline. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle
} from 'react-native';
import type { Pack } from 'shared';

import { Icon, Tappable } from '../../components';
import { useIsOnline } from '../../lib/connection';
import { PALETTES, RADIUS } from '../../theme';
import { startPreview, stopPreview, usePreview } from './preview';

const { text, scrim, canvas, border } = PALETTES.dark;
/** Made once, so that refilling a card does not redraw them. */
const PLAY_ICON = <Icon name='play' size={20} color={text} isFilled />;
const STOP_ICON = <Icon name='stop' size={20} color={canvas} isFilled />;

export interface PreviewButtonProps {
  pack: Pack;
  testID: string;
  style: StyleProp<ViewStyle>;
}

export function PreviewButton({
  pack,
  testID,
  style
}: PreviewButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const preview = usePreview((now) => (now?.packId === pack.id ? now : null));
  if (!useIsOnline() && !preview) return null;
  return (
    <Tappable
      testID={testID}
      aria-label={t(`library.preview.${preview ? 'stop' : 'play'}`, {
        name: pack.name
      })}
      aria-busy={preview?.isLoading}
      onPress={() => (preview ? stopPreview() : startPreview(pack))}
      style={[styles.disc, { backgroundColor: preview ? text : scrim }, style]}>
      {preview?.isLoading ? (
        <ActivityIndicator color={canvas} />
      ) : preview ? (
        STOP_ICON
      ) : (
        PLAY_ICON
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: border,
    borderRadius: RADIUS.pill
  }
});
