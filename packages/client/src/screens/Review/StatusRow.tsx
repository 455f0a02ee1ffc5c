/** Where a take has got to, and the way to the tab that lists it. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Fill, type Glyph, Icon, Row, Text } from '../../components';

export interface StatusRowProps {
  testID: string;
  icon: Glyph;
  text: string;
  tab: 'Tracks' | 'Community';
}

export function StatusRow({
  testID,
  icon,
  text,
  tab
}: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.row}>
      <Icon name={icon} tone='link' />
      <Fill>
        <Text testID={testID} role='status' variant='strong'>
          {text}
        </Text>
      </Fill>
      <Button
        testID={`take-open-${tab.toLowerCase()}`}
        kind='link'
        isCompact
        label={t(`common.screens.${tab}`)}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }))
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 } });
