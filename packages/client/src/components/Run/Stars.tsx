/** Three stars, of which those earned are filled. */
import { STAR_PERCENTS } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Row';

export interface StarsProps {
  count: number;
  size?: number;
  testID?: string;
}

export function Stars({ count, size = 18, testID }: StarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      testID={testID}
      role='img'
      aria-label={t('arcade.stars', { count })}
      style={styles.stars}>
      {STAR_PERCENTS.map((percent, index) => (
        <Icon
          key={percent}
          name='star'
          size={size}
          tone={index < count ? 'coin' : 'muted'}
          isFilled={index < count}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stars: { gap: SPACE.xs } });
