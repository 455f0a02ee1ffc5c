/** What a screen shows when it has nothing, or failed, with what to do next. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  hint?: string;
  icon?: Glyph;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  hint,
  icon,
  action
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.centered}>
      {icon && <Icon name={icon} size={40} tone='muted' />}
      <Text variant='title' isCentered>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant='secondary' tone='muted' isCentered>
          {hint}
        </Text>
      )}
      {action && <Button isCompact {...action} />}
    </View>
  );
}

export function Loading(): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.centered}>
      <ActivityIndicator
        size='large'
        color={colors.link}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl
  }
});
