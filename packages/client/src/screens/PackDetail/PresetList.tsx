/** The presets of a pack. Once it is downloaded, each opens. */
import { levelThatWins } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pack } from 'shared';

import { Card, Fill, Icon, Tappable, Text } from '../../components';
import { SPACE, useTheme } from '../../theme';
import { usePresets } from './usePresets';

export interface PresetListProps {
  pack: Pack;
  isDownloaded: boolean;
}

export function PresetList({
  pack,
  isDownloaded
}: PresetListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playableIds, lastUsedId, open } = usePresets(pack);
  const divider = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <View style={styles.section}>
      <Text role='heading' variant='section' tone='muted'>
        {t('library.detail.presets')}
      </Text>
      <Card style={styles.card}>
        {pack.presetIds.map((id, at) => {
          const isWithheld = !playableIds.includes(id);
          const opens = isDownloaded && !isWithheld;
          const order = isWithheld ? levelThatWins(id)?.order : undefined;
          const Line = opens ? Tappable : View;
          return (
            <Line
              key={id}
              testID={`preset-${id}`}
              {...(opens && { onPress: () => open(id) })}
              style={[styles.line, at > 0 && divider]}>
              <Fill>
                <Text variant='title'>{pack.presetNames[at]}</Text>
                <Text variant='secondary' tone='muted'>
                  {order === undefined
                    ? t(`library.detail.${isWithheld ? 'winIt' : 'scenes'}`)
                    : t('arcade.wonIn', { order })}
                </Text>
              </Fill>
              {id === lastUsedId && pack.presetIds.length > 1 && (
                <Text variant='caption' tone='link'>
                  {t('library.detail.lastUsed')}
                </Text>
              )}
              {opens && <Icon name='forward' size={18} tone='muted' />}
              {isWithheld && <Icon name='lock' size={18} tone='muted' />}
            </Line>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.sm },
  card: { padding: 0, gap: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md
  }
});
