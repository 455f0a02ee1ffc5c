/** What stays put above a list, in line with its cards. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageStyle } from '../../components';
import { SPACE } from '../../theme';

export function Column({ children }: { children: ReactNode }): ReactElement {
  return <View style={[usePageStyle(), styles.column]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, paddingTop: SPACE.xs, paddingBottom: SPACE.xs }
});
