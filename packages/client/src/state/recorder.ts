/** The app's one recorder. It outlives the pad screen, so leaving that loses no take. */
import { useSelector } from '@xstate/react';
import { MAX_TAKE_MINUTES } from 'logic';
import { createActor } from 'xstate';

import type { Instrument } from '../audio';
import { showToast } from '../components';
import { formatSize, openedEdition } from '../data/packs';
import {
  beginTake,
  type LiveTake,
  NoRoomError,
  type TakeOutcome
} from '../data/takes';
import { t } from '../i18n';
import { describeFailure } from '../lib/describeFailure';
import { navigationRef } from '../navigation/navigationRef';
import { takeMachine } from './takeMachine';

function describeEnd({ reason, isVideoLost }: TakeOutcome): string {
  if (reason === 'limit') {
    return t('tracks.ended.limit', { minutes: MAX_TAKE_MINUTES });
  }
  if (reason === 'diskFull') return t('tracks.ended.diskFull');
  return t(isVideoLost ? 'tracks.ended.videoLost' : 'tracks.ended.cutShort');
}

/** Only Stop leaves the pads: a set goes on when its recording ends by itself. */
function announceEnd(outcome: TakeOutcome): void {
  const { recording, reason, isVideoLost } = outcome;
  if (!recording) return showToast(t('tracks.ended.empty'));
  const onPress = (): void =>
    navigationRef.navigate('Review', { takeId: recording.id });
  if (reason !== 'stopped') {
    const label = t('tracks.ended.review');
    return showToast(describeEnd(outcome), { label, onPress });
  }
  onPress();
  if (isVideoLost) showToast(describeEnd(outcome));
}

function announceFailure(error: unknown): void {
  showToast(
    error instanceof NoRoomError
      ? t('tracks.record.noRoom', { size: formatSize(error.neededBytes) })
      : describeFailure(error)
  );
}

const recorder = createActor(
  takeMachine.provide({
    actions: {
      announceEnd: (_, outcome) => announceEnd(outcome),
      announceFailure: (_, { error }) => announceFailure(error)
    }
  })
).start();

/** From the press on Record until the take is listed. Causes no render. */
export function isRecording(): boolean {
  return !recorder.getSnapshot().matches('idle');
}

export function useIsRecording(): boolean {
  return useSelector(recorder, (state) => !state.matches('idle'));
}

/** The take that is being written, or null. */
export function useLiveTake(): LiveTake | null {
  return useSelector(recorder, (state) =>
    state.matches('recording') ? state.context.take : null
  );
}

export function toggleRecording(instrument: Instrument): void {
  if (isRecording()) return recorder.send({ type: 'STOP' });
  const edition = openedEdition();
  if (!edition) return showToast(t('tracks.fault.noPack'));
  recorder.send({ type: 'START', take: beginTake(instrument, edition) });
}
