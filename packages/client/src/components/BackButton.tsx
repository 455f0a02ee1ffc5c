/** Back, for a screen without the system's header. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({
  style
}: Pick<IconButtonProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon='back'
      tone='text'
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={style}
    />
  );
}
