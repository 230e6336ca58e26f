import {
  inReadingOrder,
  inRouteOrder,
  POSITION_NAMES,
  type Annotation,
  type MapContents,
} from '@route-map/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { sizes, typography } from '../../style/theme';
import { Message } from '../common/Message';
import { PageModal } from '../common/PageModal';
import { Touchable } from '../common/Touchable';
import { LargeText } from './LargeText';

interface ContentsPageProps {
  contents: MapContents;
  onPick: (annotation: Annotation) => void;
  onClose: () => void;
}

/** Every note, then every sign and bubble as the route passes it, in large text. */
export function ContentsPage({ contents, onPick, onClose }: ContentsPageProps): ReactElement {
  const { notes, annotations } = contents;
  return (
    <PageModal label="Signs and notes" title="Signs and notes" onBack={onClose}>
      {notes.length + annotations.length === 0 ? (
        <Message icon="signpost" title="No signs or notes" text="This map has only its route." />
      ) : (
        <ScrollView focusable contentContainerStyle={styles.list}>
          {inReadingOrder(notes).map((note) => (
            <View key={note.id} style={styles.entry}>
              <Text style={typography.detail}>{POSITION_NAMES[note.position]} note</Text>
              <LargeText text={note.text} color={note.text_color} background={note.bg_color} />
            </View>
          ))}
          {inRouteOrder(contents).map((annotation, index) => (
            <Touchable key={annotation.id} onPress={() => onPick(annotation)} style={styles.entry}>
              <Text style={typography.detail}>
                {index + 1}. {annotation.kind === 'sign' ? 'Sign' : 'Bubble'} · show on the map
              </Text>
              <LargeText
                text={annotation.text}
                color={annotation.text_color}
                background={annotation.sign_color}
              />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </PageModal>
  );
}

const styles = StyleSheet.create({
  list: { gap: sizes.padding, padding: sizes.padding },
  entry: { alignItems: 'stretch', gap: 4 },
});
