/** Leads from a tutorial to the next, in its place. The last has none. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonKind } from '../../components';
import { useTutorials } from '../../data/tutorials';
import { useIsOnline } from '../../lib/connection';
import { SCREEN_OF_KIND, tutorialAfter } from './course';

export interface NextButtonProps {
  tutorialId: string;
  kind?: ButtonKind;
}

export function NextButton({
  tutorialId,
  kind
}: NextButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data = [] } = useTutorials();
  const next = tutorialAfter(tutorialId, data, useIsOnline());
  if (!next) return null;
  const open = StackActions.replace(SCREEN_OF_KIND[next.kind], {
    tutorialId: next.id
  });
  return (
    <Button
      testID='tutorial-next'
      kind={kind}
      label={t('tutorials.next', { title: next.title })}
      onPress={() => navigation.dispatch(open)}
    />
  );
}
