/** The head of every tab: its title, and the coin balance that leads to the Store. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fill, Icon, Row, Tappable, Text } from '../components';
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
        <Icon name='coin' size={16} tone='coin' isFilled />
        <Text variant='figure' tone='coin' maxFontSizeMultiplier={1.2}>
          {coins}
        </Text>
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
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
