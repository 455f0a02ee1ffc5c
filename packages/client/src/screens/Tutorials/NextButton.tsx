/** Leads from a tutorial to the next, in its place, or back to the list after the last. */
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
}: NextButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data = [] } = useTutorials();
  const next = tutorialAfter(tutorialId, data, useIsOnline());
  const handlePress = (): void =>
    navigation.dispatch(
      next
        ? StackActions.replace(SCREEN_OF_KIND[next.kind], {
            tutorialId: next.id
          })
        : StackActions.pop()
    );
  return (
    <Button
      testID='tutorial-next'
      kind={kind}
      label={
        next ? t('tutorials.next', { title: next.title }) : t('common.done')
      }
      onPress={handlePress}
    />
  );
}
