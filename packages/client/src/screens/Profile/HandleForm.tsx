/** Changing one's handle. Whatever goes wrong is said beside the field, and the text stays. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handleSchema, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from 'shared';

import { ask, TextField } from '../../components';
import { changeHandle } from '../../data/posts';
import { t } from '../../i18n';
import { ApiFailure } from '../../lib/api';
import { describeFailure } from '../../lib/describeFailure';
import { ButtonRow } from './ButtonRow';

/** Resolves with what is wrong, if anything. */
async function trySaving(typed: string): Promise<string | undefined> {
  // Handles are shown with an @, so people type one.
  const handle = handleSchema.safeParse(typed.replace(/^\s*@/, '')).data;
  const limits = { min: MIN_HANDLE_LENGTH, max: MAX_HANDLE_LENGTH };
  if (!handle) return t('community.profile.handleInvalid', limits);
  try {
    await changeHandle(handle);
  } catch (error) {
    return error instanceof ApiFailure && error.code === 'handle_taken'
      ? t('community.profile.handleTaken')
      : describeFailure(error);
  }
}

function useAskBeforeLeaving(isEdited: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isEdited, ({ data }) => {
    const label = t('community.profile.discard');
    void ask({
      title: t('community.profile.discardQuestion'),
      answers: [{ id: 'discard', label, kind: 'danger' }]
    }).then((answer) => answer && navigation.dispatch(data.action));
  });
}

export interface HandleFormProps {
  handle: string;
  onClose: () => void;
}

export function HandleForm({ handle, onClose }: HandleFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(handle);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  useAskBeforeLeaving(text !== handle);

  const handleSave = (): void => {
    setIsSaving(true);
    void trySaving(text).then((problem) => {
      setIsSaving(false);
      setError(problem);
      if (!problem) onClose();
    });
  };

  return (
    <>
      <TextField
        testID='handle-field'
        label={t('community.profile.handle')}
        value={text}
        error={error}
        autoFocus
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='done'
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={handleSave}
      />
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), onPress: onClose },
          {
            testID: 'handle-save',
            kind: 'primary',
            label: t('common.save'),
            isBusy: isSaving,
            onPress: handleSave
          }
        ]}
      />
    </>
  );
}
