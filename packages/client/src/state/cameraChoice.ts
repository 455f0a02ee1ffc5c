/** Whether the next take is filmed. Not stored: a camera never comes on unasked after a launch. */
import { create } from 'zustand';

import { showToast } from '../components';
import { t } from '../i18n';
import { requestCamera } from '../lib/camera';
import { reportError } from '../lib/crashReports';

export const useIsCameraChosen = create<boolean>(() => false);

/** For a camera that failed. Recording goes on with sound alone. */
export function dropCamera(error: unknown): void {
  reportError(error);
  useIsCameraChosen.setState(false);
  showToast(t('tracks.camera.failed'));
}

/** The only place where the permission is asked for. */
export function chooseCamera(isWanted: boolean): void {
  if (!isWanted) return useIsCameraChosen.setState(false);
  requestCamera().then((isAllowed) => {
    useIsCameraChosen.setState(isAllowed);
    if (!isAllowed) showToast(t('tracks.camera.denied'));
  }, dropCamera);
}
