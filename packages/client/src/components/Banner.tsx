/** A line that stays for as long as what it reports is true. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../lib/connection';
import { RADIUS, SPACE, useTheme } from '../theme';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

export interface BannerProps {
  message: string;
  icon?: Glyph;
  testID?: string;
}

export function Banner({
  message,
  icon = 'alert',
  testID
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      testID={testID}
      role='status'
      aria-live='polite'
      style={[styles.banner, { backgroundColor: colors.wash }]}>
      <Icon name={icon} size={18} tone='link' />
      <Fill>
        <Text variant='secondary'>{message}</Text>
      </Fill>
    </Row>
  );
}

/** Shows only while offline. `message` says what still works on this screen. */
export function OfflineBanner({
  message
}: Pick<BannerProps, 'message'>): ReactElement | null {
  return useIsOnline() ? null : (
    <Banner testID='offline-banner' icon='offline' message={message} />
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.card }
});
