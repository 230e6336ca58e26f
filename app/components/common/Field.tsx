import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { Notice } from './Notice';

interface FieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
}

export function Field({ label, isLabelHidden, error, style, ...input }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden style={typography.detail}>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        style={[styles.input, style]}
        {...input}
      />
      {error && <Notice tone="error" text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...typography.body,
    minHeight: sizes.touch,
    paddingHorizontal: sizes.margin,
    paddingVertical: 10,
    borderRadius: sizes.radius,
    backgroundColor: colors.field,
  },
});
