import { isHardToRead, readableOn, SIZES, type Size } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSteady } from '../../hooks/useSteady';
import { colors, typography } from '../../style/theme';
import { Chips } from '../common/Chips';
import { ContrastHint } from './ContrastHint';
import { Swatches } from './Swatches';

/** One styled part of a note or a sign: its text, or what the text stands on. */
interface Part {
  name: string;
  sizeName: string;
  color: string;
  size: Size;
  onColor: (color: string) => void;
  onSize: (size: Size) => void;
}

interface TextLook {
  text_color: string;
  text_size: Size;
}

interface StyleControlsProps {
  text: TextLook;
  onText: (changes: Partial<TextLook>) => void;
  backing: Part;
}

export function StyleControls({
  text: { text_color, text_size },
  onText,
  backing,
}: StyleControlsProps): ReactElement {
  const [shown, setShown] = useState('Text');
  const text: Part = {
    name: 'Text',
    sizeName: 'Text size',
    color: text_color,
    size: text_size,
    onColor: (color) => onText({ text_color: color }),
    onSize: (size) => onText({ text_size: size }),
  };
  const part = shown === text.name ? text : backing;
  const chooseColor = useSteady(part.onColor);
  return (
    <>
      <View style={styles.row}>
        <Chips
          label="Part to style"
          options={['Text', backing.name]}
          chosen={part.name}
          onChoose={setShown}
        />
        {isHardToRead(text.color, backing.color, text.size) && (
          <ContrastHint onFix={() => text.onColor(readableOn(backing.color))} />
        )}
      </View>
      <Swatches label={`${part.name} colour`} chosen={part.color} onChoose={chooseColor} />
      <View style={styles.row}>
        <Text style={styles.sizeName}>{part.sizeName}</Text>
        <Chips label={part.sizeName} options={SIZES} chosen={part.size} onChoose={part.onSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  sizeName: { ...typography.detail, color: colors.text },
});
