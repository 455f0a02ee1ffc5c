/** The choice of a pad's mute group, or of none. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MUTE_GROUP_COUNT } from 'shared';

import { Row } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { StageButton } from '../../components/StageButton';
import { SPACE, useTheme } from '../../theme';

const GROUPS = Array.from({ length: MUTE_GROUP_COUNT + 1 }, (_, at) => at);

export interface MuteGroupsProps {
  value: number;
  onChange: (group: number) => void;
}

export function MuteGroups({ value, onChange }: MuteGroupsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <StageText variant='strong' style={styles.grows}>
        {t('pads.settings.muteGroup')}
      </StageText>
      <Row style={styles.groups}>
        {GROUPS.map((group) => {
          const isSelected = group === value;
          const name = group || t('pads.settings.noGroup');
          return (
            <StageButton
              key={group}
              testID={`mute-group-${group}`}
              label={t('pads.settings.group', { name })}
              isSelected={isSelected}
              onPress={() => onChange(group)}
              style={[
                styles.grows,
                !isSelected && { backgroundColor: colors.canvas }
              ]}>
              <StageText
                variant='strong'
                tone={isSelected ? 'onAccent' : 'text'}>
                {name}
              </StageText>
            </StageButton>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: SPACE.xs },
  groups: { flexGrow: 4, gap: SPACE.xs },
  grows: { flexGrow: 1 }
});
