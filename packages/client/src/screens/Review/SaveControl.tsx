/** Save, and then how the saving is getting on. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recording } from 'shared';

import { Banner, Button, Fill, Icon, Row, Text } from '../../components';
import { useSaveState } from '../../data/takes';
import { save } from './takeActions';

const SHOW_TRACKS = StackActions.popTo('Tabs', { screen: 'Tracks' });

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
    <Row style={styles.row}>
      <Icon name={isSaving ? 'download' : 'check'} tone='link' />
      <Fill>
        <Text testID='take-save-state' role='status' variant='strong'>
          {isSaving
            ? t('tracks.status.saving', { percent: state.percent })
            : t('tracks.review.saved')}
        </Text>
      </Fill>
      <Button
        testID='take-open-tracks'
        kind='link'
        isCompact
        label={t('common.screens.Tracks')}
        onPress={() => navigation.dispatch(SHOW_TRACKS)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 } });
