/** Renames a take as it is typed, so no way of leaving loses the text. */
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_RECORDING_NAME_LENGTH,
  type Recording,
  recordingNameSchema
} from 'shared';

import { TextField } from '../../components';
import { updateRecording } from '../../data/takes';
import { reportError } from '../../lib/crashReports';

export function NameField({ id, name }: Recording): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const nameBefore = useRef(name);

  const handleChange = (typed: string): void => {
    const { success, data } = recordingNameSchema.safeParse(typed);
    const max = MAX_RECORDING_NAME_LENGTH;
    setText(typed);
    setError(success ? undefined : t('tracks.review.badName', { max }));
    // Erasing the name must not leave the take called by its first letter.
    const fallback = typed.trim() === '' ? nameBefore.current : name;
    try {
      updateRecording(id, { name: data ?? fallback });
    } catch (failure) {
      reportError(failure);
      setError(t('tracks.review.nameNotKept'));
    }
  };

  return (
    <TextField
      testID='take-name'
      label={t('tracks.review.name')}
      value={text}
      error={error}
      returnKeyType='done'
      selectTextOnFocus
      onFocus={() => (nameBefore.current = name)}
      onChangeText={handleChange}
    />
  );
}
