/** Who a profile belongs to, with their totals once those have loaded. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { User } from 'shared';

import { Fill, Row, Text } from '../../components';
import { useUserProfile } from '../../data/posts';
import { SPACE } from '../../theme';
import { Avatar } from '../Community/Avatar';

export function Identity({ id, handle, avatarUrl }: User): ReactElement {
  const { t } = useTranslation();
  const totals = useUserProfile(id).data;
  return (
    <Row style={styles.identity}>
      <Avatar testID='profile-avatar' url={avatarUrl} size={72} />
      <Fill style={styles.words}>
        <Text testID='profile-handle' role='heading' variant='heading'>
          @{handle}
        </Text>
        {totals && (
          <Text testID='profile-totals' tone='muted'>
            {t('community.profile.posts', { count: totals.postCount })}
            {' · '}
            {t('community.profile.likes', { count: totals.totalLikes })}
          </Text>
        )}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACE.lg },
  words: { gap: SPACE.xs }
});
