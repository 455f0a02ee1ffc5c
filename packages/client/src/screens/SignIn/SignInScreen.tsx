/** Offers the ways to sign in that the backend has, and closes once one has worked. */
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SignInOptions, signInOptionsSchema } from 'shared';

import { startSocialSignIn, useAccount, useIsReturning } from '../../auth';
import {
  Button,
  EmptyState,
  Loading,
  OfflineBanner,
  Page,
  showToast,
  Text
} from '../../components';
import { request } from '../../lib/api';
import type { ScreenProps } from '../../navigation/routes';
import { AddressForm, type SentCode } from './AddressForm';
import { CodeForm } from './CodeForm';
import { useStep } from './useStep';

/** Until the backend has answered, so that typing need not wait for it. */
const USUAL_OPTIONS: SignInOptions = { codeDelivery: 'mail', providers: [] };

function useSignInOptions(): SignInOptions {
  const { data = USUAL_OPTIONS } = useQuery({
    queryKey: ['signInOptions'],
    queryFn: ({ signal }) =>
      request(signInOptionsSchema, { url: '/auth/options', signal })
  });
  return data;
}

function ProviderButton({
  id,
  name
}: SignInOptions['providers'][number]): ReactElement {
  const { t } = useTranslation();
  const starting = useStep(startSocialSignIn, showToast);
  return (
    <Button
      testID={`sign-in-with-${id}`}
      kind='secondary'
      label={t('account.social.start', { name })}
      isBusy={starting.isBusy}
      onPress={() => starting.run(id)}
    />
  );
}

function Ways(): ReactElement {
  const { t } = useTranslation();
  const { codeDelivery, providers } = useSignInOptions();
  const [address, setAddress] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);

  if (useIsReturning()) return <Loading />;
  if (sent) return <CodeForm {...sent} onChangeAddress={() => setSent(null)} />;
  if (!codeDelivery && providers.length === 0) {
    return (
      <EmptyState
        icon='person'
        title={t('account.off.title')}
        hint={t('account.off.hint')}
      />
    );
  }
  return (
    <>
      <Text>{t('account.why')}</Text>
      {codeDelivery && (
        <AddressForm
          text={address}
          onChangeText={setAddress}
          onSent={setSent}
        />
      )}
      {providers.map((provider) => (
        <ProviderButton key={provider.id} {...provider} />
      ))}
    </>
  );
}

export function SignInScreen({
  navigation
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAccount() !== null;
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Page testID='sign-in'>
      <OfflineBanner message={t('account.offline')} />
      <Ways />
    </Page>
  );
}
