import { isHardToRead, readableOn } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { mapFonts } from '../../style/mapFonts';
import { colors, sizes } from '../../style/theme';

interface LargeTextProps {
  text: string;
  color: string;
  background: string;
}

/** A whole note or sign, for reading. Where the maker's colours are hard to read, the text takes better ones. */
export function LargeText({ text, color, background }: LargeTextProps): ReactElement {
  const ink = isHardToRead(color, background, 'M') ? readableOn(background) : color;
  return (
    <Text style={[mapFonts.regular, styles.text, { color: ink, backgroundColor: background }]}>{text}</Text>
  );
}

const styles = StyleSheet.create({
  text: { padding: sizes.margin, borderWidth: 1, borderColor: colors.border, borderRadius: 8, fontSize: 22 },
});
