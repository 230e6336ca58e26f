import { isHardToRead, PALETTE, readableOn, SIZES, type Size } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { Chips } from '../common/Chips';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ContrastHint } from './ContrastHint';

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
      <View role="radiogroup" aria-label={`${part.name} colour`} style={styles.swatches}>
        {Object.entries(PALETTE).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === part.color}
            onPress={() => part.onColor(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === part.color && styles.chosenRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === part.color && (
                  <Icon name="check" size={sizes.inlineIcon} color={readableOn(color)} />
                )}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        <Text style={styles.sizeName}>{part.sizeName}</Text>
        <Chips label={part.sizeName} options={SIZES} chosen={part.size} onChoose={part.onSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 22 },
  chosenRing: { borderColor: colors.action },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 17,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  sizeName: { ...typography.detail, color: colors.text },
});
