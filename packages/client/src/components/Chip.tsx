/** A pill that is on or off. A tick shows which, so colour is not the only sign. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../theme';
import { Icon } from './Icon';
import { spaceKeyProps } from './spaceKey';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A small figure after the label. */
  count?: number;
}

/** A checkbox unless given `role='radio'`. */
export function Chip({
  label,
  isSelected,
  count,
  style,
  ...rest
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      role='checkbox'
      aria-checked={isSelected}
      {...spaceKeyProps(rest.onPress)}
      {...rest}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.border },
        style
      ]}>
      {isSelected && <Icon name='check' size={14} tone='onAccent' />}
      <Text variant='strong' tone={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant='caption' tone={isSelected ? 'onAccent' : 'muted'}>
          {count}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md + 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill
  }
});
