/** The first step: where to send the code. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeSent } from 'shared';

import { sendCode } from '../../auth';
import { Button, TextField } from '../../components';
import { readAddress } from './typed';
import { useStep } from './useStep';

export interface SentCode extends CodeSent {
  email: string;
}

export interface AddressFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onSent: (sent: SentCode) => void;
}

export function AddressForm({
  text,
  onChangeText,
  onSent
}: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const sending = useStep(
    async (email: string) => onSent({ email, ...(await sendCode(email)) }),
    setError
  );

  const handleSubmit = (): void => {
    const email = readAddress(text);
    setError(email ? undefined : t('account.email.invalid'));
    if (email) sending.run(email);
  };

  return (
    <>
      <TextField
        testID='sign-in-email'
        label={t('account.email.label')}
        value={text}
        error={error}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={(typed) => {
          onChangeText(typed);
          setError(undefined);
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button
        testID='sign-in-send'
        label={t('account.email.send')}
        isBusy={sending.isBusy}
        onPress={handleSubmit}
      />
    </>
  );
}
