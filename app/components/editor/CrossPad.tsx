import { canRejoin, describeShift, metresBetween } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCancelKey } from '../../hooks/useCancelKey';
import type { Selection } from '../../stores/editorStore';
import { MAP_BAR_FONT_SCALE, sizes, typography } from '../../style/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { BottomBar } from './BottomBar';
import { PadArrows } from './PadArrows';

/** Below this width, at the text size in use, Insert and Rejoin have room for a word or an icon but not both. */
const ROOM_FOR_ICONS = 380;

function PadReadout({ index, before }: Selection): ReactElement {
  const point = useEditorState(({ history }) => history.present.points[index]);
  const origin = before[index]!;
  const which = `Point ${index + 1} of ${before.length}`;
  const moved =
    point && point !== origin ? `Moved ${describeShift(metresBetween(origin, point))}` : 'Not moved';
  useAnnouncement(`${which}. ${moved}`);
  return (
    <View accessible aria-live="polite" style={styles.readout}>
      <Text maxFontSizeMultiplier={MAP_BAR_FONT_SCALE} style={typography.strong}>
        {which}
      </Text>
      <Text maxFontSizeMultiplier={MAP_BAR_FONT_SCALE} style={typography.caption}>
        {moved}
      </Text>
    </View>
  );
}

const PadActions = memo(function PadActions({ canInsert }: { canInsert: boolean }): ReactElement {
  const editor = useEditor();
  const mayRejoin = useEditorState(
    ({ history, selection }) => !!selection && canRejoin(history.present, selection.index),
  );
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= ROOM_FOR_ICONS;
  const small = { maxFontScale: 1.2, style: styles.action };
  const half = { ...small, style: [styles.action, styles.grow] };
  return (
    <View style={styles.actions}>
      <View style={styles.pair}>
        <Button
          label="Insert"
          icon={hasIcons ? 'add' : undefined}
          disabled={!canInsert}
          onPress={editor.insert}
          {...half}
        />
        <Button
          label="Rejoin"
          icon={hasIcons ? 'loop' : undefined}
          disabled={!mayRejoin}
          onPress={editor.rejoin}
          {...half}
        />
      </View>
      <Button label="Delete point" icon="delete" look="danger" onPress={editor.deleteSelected} {...small} />
      <Button label="Done" look="filled" onPress={() => editor.select(null)} {...small} />
    </View>
  );
});

export function CrossPad({ selection }: { selection: Selection }): ReactElement {
  const editor = useEditor();
  const { index, before } = selection;
  useCancelKey(() => editor.select(null));
  return (
    <BottomBar testID="cross-pad" role="group" aria-label="Cross pad" style={styles.pad}>
      <View style={styles.row}>
        <IconButton
          label="Previous point"
          icon="chevron-left"
          disabled={index === 0}
          onPress={() => editor.select(index - 1)}
        />
        <PadReadout {...selection} />
        <IconButton
          label="Next point"
          icon="chevron-right"
          disabled={index === before.length - 1}
          onPress={() => editor.select(index + 1)}
        />
      </View>
      <View style={styles.row}>
        <PadArrows />
        <PadActions canInsert={before.length > 1} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 2, padding: 10, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  readout: { flex: 1, alignItems: 'center' },
  actions: { flex: 1, gap: 6 },
  pair: { flexDirection: 'row', gap: 6 },
  action: { minHeight: sizes.touch, gap: 4, paddingHorizontal: 2 },
  grow: { flex: 1 },
});
