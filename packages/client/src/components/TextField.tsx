/** A text input with its label above it and its error beside it. */
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only spoken, as for a search box with a placeholder. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant='section' tone='muted'>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        {...rest}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : colors.border
          },
          style
        ]}
      />
      {error !== undefined && (
        <Text role='alert' variant='secondary' tone='danger'>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.md + 2,
    fontSize: 16,
    borderWidth: 1,
    borderRadius: RADIUS.card
  }
});
