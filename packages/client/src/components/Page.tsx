/** The scrolling body of a screen: clear of the keyboard and the home bar. */
import { HeaderHeightContext } from '@react-navigation/elements';
import { type PropsWithChildren, type ReactElement, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  type ViewStyle
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, SPACE } from '../theme';

/** For the `contentContainerStyle` of a list that stands in place of a `Page`. */
export function usePageStyle(): ViewStyle[] {
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: bottom + SPACE.lg }];
}

/** Shrinks for the keyboard, which Android's edge-to-edge window does not. */
export function KeyboardRoom({ children }: PropsWithChildren): ReactElement {
  const headerHeight = use(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function Page(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardRoom>
      <ScrollView
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={usePageStyle()}
        {...props}
      />
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm
  }
});
