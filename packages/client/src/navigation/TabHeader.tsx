/** The head of every tab: its title, the coin balance and the way to the profile. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fill, IconButton, Row, Text } from '../components';
import { SPACE } from '../theme';

export function TabHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: top + SPACE.sm }]}>
      <Fill>
        <Text
          role='heading'
          variant='page'
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </Fill>
      <IconButton
        testID='open-profile'
        icon='person'
        label={t('common.screens.Profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.xs
  }
});
