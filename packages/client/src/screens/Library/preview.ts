/** The one pack preview that is loading or playing. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Pack } from 'shared';
import { z } from 'zod';
import { create } from 'zustand';

import { sound } from '../../audio';
import { showToast } from '../../components';
import { t } from '../../i18n';
import { request } from '../../lib/api';

export interface Preview {
  packId: string;
  isLoading: boolean;
  stop: () => void;
}

export const usePreview = create<Preview | null>(() => null);

export function stopPreview(): void {
  usePreview.getState()?.stop();
}

/** Call it in a press handler: a browser lets sound start only there. */
export function startPreview({ id: packId, name, previewUrl }: Pack): void {
  stopPreview();
  sound.wake();
  const controller = new AbortController();
  const { signal } = controller;
  let silence: (() => void) | undefined;

  function end(error?: unknown): void {
    if (signal.aborted) return;
    controller.abort();
    silence?.();
    usePreview.setState(null, true);
    if (error) showToast(t('library.preview.failed', { name }));
  }

  const stop = (): void => end();
  usePreview.setState({ packId, isLoading: true, stop }, true);
  request(z.instanceof(ArrayBuffer), {
    url: previewUrl,
    responseType: 'arraybuffer',
    signal
  })
    .then((bytes) => {
      if (signal.aborted) return;
      usePreview.setState({ packId, isLoading: false, stop }, true);
      silence = sound.playPreview(bytes, end);
    })
    .catch(end);
}

/** A preview ends when the player leaves the screen that calls this. */
export function usePreviewsEndOnLeaving(): void {
  useFocusEffect(useCallback(() => stopPreview, []));
}
