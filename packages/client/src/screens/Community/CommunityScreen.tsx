/** What people have shared: the newest, or the week's most liked. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type FeedTab, feedTabSchema } from 'shared';

import { Chip, Fill, Row } from '../../components';
import { AdSlot, usePromotedPack } from '../../components/AdSlot';
import { Column } from './Column';
import { PostList } from './PostList';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<FeedTab>('latest');
  const promoted = usePromotedPack();
  return (
    <Fill>
      <Column>
        <Row role='radiogroup' style={styles.tabs}>
          {feedTabSchema.options.map((option) => (
            <Chip
              key={option}
              testID={`feed-${option}`}
              role='radio'
              label={t(`community.tabs.${option}`)}
              isSelected={option === tab}
              onPress={() => setTab(option)}
            />
          ))}
        </Row>
      </Column>
      <PostList
        key={tab}
        source={tab}
        emptiness={tab}
        ad={promoted && <AdSlot pack={promoted} />}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({ tabs: { flexWrap: 'wrap' } });
