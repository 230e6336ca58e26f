import { countCharacters } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { SheetInput } from './SheetInput';

interface TextFieldProps {
  text: string;
  limit: number;
  placeholder: string;
  onChange: (text: string) => void;
}

export function TextField({ text, limit, placeholder, onChange }: TextFieldProps): ReactElement {
  // Uncontrolled and with no maxLength: writing to the field would break a keyboard that is composing a word.
  const [initialText] = useState(text);
  const count = countCharacters(text);
  return (
    <View style={styles.field}>
      <SheetInput
        multiline
        aria-label="Text"
        defaultValue={initialText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        onChangeText={onChange}
        style={styles.input}
      />
      <Text style={[styles.counter, count > limit && styles.over]}>
        {count} / {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: sizes.radius, backgroundColor: colors.field },
  input: {
    ...typography.body,
    height: 80,
    padding: sizes.gap,
    borderRadius: sizes.radius,
    textAlignVertical: 'top',
  },
  counter: { ...typography.caption, alignSelf: 'flex-end', paddingHorizontal: sizes.gap, paddingBottom: 4 },
  over: { color: colors.dangerText, fontWeight: '700' },
});
