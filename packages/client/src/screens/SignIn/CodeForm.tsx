/** The second step: the code, or another code, or another address. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_CODE_LENGTH } from 'shared';

import { sendCode, signInWithCode } from '../../auth';
import { Button, showToast, Text, TextField } from '../../components';
import type { SentCode } from './AddressForm';
import { readCode } from './typed';
import { useStep } from './useStep';

const DIGITS = { digits: EMAIL_CODE_LENGTH };

export function CodeForm({
  email,
  codeDelivery,
  onChangeAddress
}: SentCode & { onChangeAddress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const handleChange = (typed: string): void => {
    setText(typed);
    setError(undefined);
  };
  const signingIn = useStep(
    (code: string) => signInWithCode(email, code),
    setError
  );
  const resending = useStep(async (address: string) => {
    await sendCode(address);
    handleChange('');
    showToast(t('account.code.resent'));
  }, setError);

  const handleSubmit = (): void => {
    const code = readCode(text);
    setError(code ? undefined : t('account.code.invalid', DIGITS));
    if (code) signingIn.run(code);
  };

  return (
    <>
      <Text testID='sign-in-sent' role='status'>
        {t(`account.code.sentBy.${codeDelivery}`, { email, ...DIGITS })}
      </Text>
      <TextField
        testID='sign-in-code'
        label={t('account.code.label')}
        value={text}
        error={error}
        inputMode='numeric'
        autoComplete='one-time-code'
        autoFocus
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button
        testID='sign-in-submit'
        label={t('common.screens.SignIn')}
        isBusy={signingIn.isBusy}
        onPress={handleSubmit}
      />
      <Button
        testID='sign-in-resend'
        kind='link'
        isCompact
        label={t('account.code.resend')}
        isBusy={resending.isBusy}
        onPress={() => resending.run(email)}
      />
      <Button
        testID='sign-in-change-address'
        kind='link'
        isCompact
        label={t('account.code.changeAddress')}
        onPress={onChangeAddress}
      />
    </>
  );
}
