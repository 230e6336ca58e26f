import { POSITION_NAMES, type Note, type NoteMetrics, type PlacedNote } from '@route-map/core';
import { dequal } from 'dequal/lite';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { mapFonts } from '../../style/mapFonts';
import { colors, shadow, sizes } from '../../style/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Sizes come from core with the system's text scale in them, so texts that use this must not scale again. */
export function noteTextStyle(note: Note, { fontSize, lineHeight, textWidth }: NoteMetrics): TextStyle {
  return { ...mapFonts.regular, fontSize, lineHeight, width: textWidth, color: note.text_color };
}

interface NoteCardProps {
  placed: PlacedNote;
  isHighlighted: boolean;
  onPress: (note: Note) => void;
}

// Compared by value, since each layout makes new boxes for notes that have not moved.
export const NoteCard = memo(function NoteCard({
  placed,
  isHighlighted,
  onPress,
}: NoteCardProps): ReactElement {
  const { note, metrics, box, lines, isCut } = placed;
  const frame = {
    left: box.x,
    top: box.y,
    width: box.width,
    height: box.height,
    backgroundColor: note.bg_color,
  };
  const more = {
    color: note.text_color,
    fontSize: metrics.moreFontSize,
    lineHeight: metrics.moreHeight,
    width: metrics.textWidth,
  };
  return (
    <Touchable
      testID={`note-${note.position}`}
      aria-label={`${POSITION_NAMES[note.position]} note${isHighlighted ? ', updated' : ''}: ${note.text}${isCut ? ' (more)' : ''}`}
      onPress={() => onPress(note)}
      style={[styles.card, frame, isHighlighted && styles.highlighted]}
    >
      {lines === 0 ? (
        <Icon name="notes" size={sizes.inlineIcon} color={note.text_color} />
      ) : (
        <Text allowFontScaling={false} numberOfLines={lines} style={noteTextStyle(note, metrics)}>
          {note.text}
        </Text>
      )}
      {isCut && (
        <Text allowFontScaling={false} style={[styles.more, more]}>
          more
        </Text>
      )}
    </Touchable>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { ...shadow, position: 'absolute', minHeight: 0, borderRadius: 8 },
  highlighted: { boxShadow: `0 0 0 4px ${colors.highlight}` },
  more: { fontWeight: '700', textAlign: 'right', textDecorationLine: 'underline' },
});
