/** Those whom one has blocked. Their posts are hidden, so this is the way back to them. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fill, Row, Text } from '../../components';
import { useBlockedUsers } from '../../data/posts';
import { Avatar } from '../Community/Avatar';
import { unblock } from '../Community/postActions';

export function BlockedList(): ReactElement | null {
  const { t } = useTranslation();
  const users = useBlockedUsers().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (users.length === 0) return null;
  return (
    <>
      <Button
        testID='profile-blocked'
        kind='secondary'
        isCompact
        icon={isOpen ? 'up' : 'down'}
        aria-expanded={isOpen}
        label={t('community.block.list', { count: users.length })}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card>
          {users.map(({ id, handle, avatarUrl }) => (
            <Row key={id}>
              <Avatar url={avatarUrl} />
              <Fill>
                <Text variant='strong'>@{handle}</Text>
              </Fill>
              <Button
                kind='link'
                isCompact
                label={t('community.block.unblock')}
                aria-label={t('community.block.unblockUser', { handle })}
                onPress={() => unblock(id)}
              />
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
