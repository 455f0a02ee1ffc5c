/** Children side by side, and the one among them that takes the spare width. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme';

export function Row({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.row, style]} />;
}

export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1, minWidth: 0 }
});
