import { countCharacters } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, sizes, typography } from '../../style/theme';
import { SheetInput } from './SheetInput';

interface TextFieldProps {
  text: string;
  limit: number;
  placeholder: string;
  problem: string | undefined;
  onChange: (text: string) => void;
}

function Problem({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Text role="alert" aria-live="polite" style={[styles.caption, styles.wrong]}>
      {text}
    </Text>
  );
}

export function TextField({ text, limit, placeholder, problem, onChange }: TextFieldProps): ReactElement {
  // Uncontrolled and with no maxLength: writing to the field would break a keyboard that is composing a word.
  const [initialText] = useState(text);
  const [isFocused, setIsFocused] = useState(false);
  const count = countCharacters(text);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <SheetInput
        multiline
        aria-label="Text"
        defaultValue={initialText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {problem && <Problem text={problem} />}
      <Text style={[styles.caption, styles.counter, count > limit && styles.wrong]}>
        {count} / {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    borderRadius: sizes.radius,
    backgroundColor: colors.field,
    borderWidth: 2,
    borderColor: colors.field,
  },
  focused: { borderColor: colors.action },
  input: {
    ...typography.body,
    height: 74,
    padding: sizes.gap,
    textAlignVertical: 'top',
    // The whole field shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  caption: { ...typography.caption, paddingHorizontal: sizes.gap, paddingBottom: 4 },
  counter: { alignSelf: 'flex-end' },
  wrong: { color: colors.dangerText, fontWeight: '700' },
});
