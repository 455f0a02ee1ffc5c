/** Share to community, and then how the upload is getting on. */
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from 'shared';

import { Banner, Button, OfflineBanner, ProgressBar } from '../../components';
import { checkPost } from '../../data/posts';
import { useIsOnline } from '../../lib/connection';
import { shareTake, useShareState } from '../../state/sharing';
import { StatusRow } from './StatusRow';

export function ShareControl(recording: Recording): ReactElement {
  const { t } = useTranslation();
  const state = useShareState(recording);
  const isOnline = useIsOnline();
  const { postId } = recording;

  useEffect(() => {
    if (postId !== null && isOnline) checkPost(postId);
  }, [postId, isOnline]);

  if (state.stage === 'published') {
    return (
      <StatusRow
        testID='take-published'
        icon='check'
        text={t('tracks.status.published')}
        tab='Community'
      />
    );
  }
  if ('percent' in state) {
    const { stage, percent } = state;
    const label =
      recording.audioPath === null
        ? t('tracks.share.preparing')
        : t(`tracks.status.${stage}`, { percent });
    return <ProgressBar testID='take-upload' percent={percent} label={label} />;
  }
  const hasFailed = state.stage === 'failed';
  return (
    <>
      {hasFailed && (
        <Banner testID='take-share-fault' message={state.message} />
      )}
      <OfflineBanner message={t('tracks.share.offline')} />
      <Button
        testID='take-share'
        kind='secondary'
        icon='community'
        label={t(hasFailed ? 'tracks.share.retry' : 'tracks.share.start')}
        disabled={!isOnline}
        onPress={() => shareTake(recording.id)}
      />
    </>
  );
}
