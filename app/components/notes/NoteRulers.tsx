import type { PlacedNote } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { noteTextStyle } from './NoteCard';

interface NoteRulersProps {
  notes: PlacedNote[];
  onMeasure: (id: string, lines: number) => void;
}

/** Unseen copies of the whole texts, which tell the layout how many lines each really takes. */
export function NoteRulers({ notes, onMeasure }: NoteRulersProps): ReactElement {
  return (
    <View aria-hidden style={styles.unseen}>
      {notes.map(({ note, metrics }) => (
        <Text
          key={note.id}
          allowFontScaling={false}
          style={[styles.ruler, noteTextStyle(note, metrics)]}
          onLayout={({ nativeEvent: { layout } }) =>
            onMeasure(note.id, Math.max(1, Math.round(layout.height / metrics.lineHeight)))
          }
        >
          {note.text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough never to limit a text, and above the screen so that it adds nothing to scroll to.
  unseen: { position: 'absolute', bottom: 5000, height: 20_000, opacity: 0, pointerEvents: 'none' },
  ruler: { position: 'absolute' },
});
