/** The way out of a lesson where the stage's own bar is not shown. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

export function ListButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      testID='lesson-list'
      kind='link'
      label={t('tutorials.lesson.toList')}
      onPress={() => navigation.goBack()}
    />
  );
}
