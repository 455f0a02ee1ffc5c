/**
 * A panel at the foot of the screen. `Sheet` dims and blocks what is behind it;
 * `SheetPanel` alone does not, which keeps the pads above it playable.
 */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, READING_WIDTH, SPACE, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

export function SheetPanel({ style, ...rest }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      {...rest}
      style={[
        styles.panel,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: bottom + SPACE.lg
        },
        style
      ]}
    />
  );
}

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  testID
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior='padding' style={styles.dock}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          <SheetPanel testID={testID} style={styles.bounded}>
            <Row>
              <Fill>
                <Text role='heading' variant='heading'>
                  {title}
                </Text>
              </Fill>
              <IconButton
                icon='close'
                tone='muted'
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps='handled'
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel
  },
  bounded: { maxHeight: '88%' },
  content: { gap: SPACE.md }
});
