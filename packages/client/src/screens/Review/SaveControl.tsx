/** Save, and then how the saving is getting on. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from 'shared';

import { Banner, Button } from '../../components';
import { useSaveState } from '../../data/takes';
import { StatusRow } from './StatusRow';
import { save } from './takeActions';

export function SaveControl(recording: Recording): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSaveState(recording);

  if (state.stage === 'unsaved' || state.stage === 'stuck') {
    return (
      <>
        {state.stage === 'stuck' && (
          <Banner testID='take-save-fault' message={state.message} />
        )}
        <Button
          testID='take-save'
          label={t(state.stage === 'stuck' ? 'common.retry' : 'common.save')}
          onPress={() => save(recording.id, () => navigation.isFocused())}
        />
      </>
    );
  }
  const isSaving = state.stage === 'saving';
  return (
    <StatusRow
      testID='take-save-state'
      icon={isSaving ? 'download' : 'check'}
      text={
        isSaving
          ? t('tracks.status.saving', { percent: state.percent })
          : t('tracks.review.saved')
      }
      tab='Tracks'
    />
  );
}
