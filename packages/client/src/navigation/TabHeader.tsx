/** The head of every tab: its title, and the ways to the Store and to the profile. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fill, Icon, IconButton, Row, Tappable, Text } from '../components';
import { useWallet } from '../data/wallet';
import { RADIUS, SPACE, useTheme } from '../theme';

export function TabHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { coins } = useWallet();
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
      <Tappable
        testID='open-store'
        aria-label={t('wallet.openStore', { count: coins })}
        onPress={() => navigation.navigate('Store')}
        style={[
          styles.balance,
          { backgroundColor: colors.card, borderColor: colors.border }
        ]}>
        <Icon name='coin' size={18} tone='coin' isFilled />
        <Text variant='figure' tone='coin' maxFontSizeMultiplier={1.2}>
          {coins}
        </Text>
      </Tappable>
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
  },
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill
  }
});
