/** A labelled switch. The whole row is the target, as a bare switch is too small. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../theme';
import { spaceKeyProps } from './spaceKey';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ToggleProps extends Pick<
  TappableProps,
  'testID' | 'style' | 'disabled'
> {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn
          ? { backgroundColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.border }
      ]}>
      <View
        style={[
          styles.knob,
          { backgroundColor: isOn ? colors.onAccent : colors.muted }
        ]}
      />
    </View>
  );
}

export function Toggle({
  label,
  isOn,
  onChange,
  style,
  ...rest
}: ToggleProps): ReactElement {
  const handlePress = (): void => onChange(!isOn);
  return (
    <Tappable
      role='switch'
      aria-checked={isOn}
      onPress={handlePress}
      {...spaceKeyProps(handlePress)}
      {...rest}
      style={[styles.row, style]}>
      <Text variant='strong' style={styles.label}>
        {label}
      </Text>
      <SwitchTrack isOn={isOn} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm
  },
  label: { flexShrink: 1 },
  track: { width: 42, padding: 3, borderRadius: RADIUS.pill },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill }
});
