/** A bar as tall as a button, to stand in for the one that began the work. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { RADIUS, useTheme } from '../theme';
import { Text } from './Text';

const BAR_HEIGHT = 50;

export interface ProgressBarProps {
  percent: number;
  label: string;
  testID: string;
}

export function ProgressBar({
  percent,
  label,
  testID
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      testID={testID}
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Bar
        progress={percent / 100}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={RADIUS.card}
        borderColor={colors.link}
        color={colors.wash}
        unfilledColor={colors.card}
        animationType='timing'
        animationConfig={{ duration: 100 }}
      />
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text variant='figure' numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' }
});
