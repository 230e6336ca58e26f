import { layoutNotes, type Box, type Dimensions, type Note } from '@route-map/core';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { colors, shadow } from '../../style/theme';
import { IconButton, type IconButtonProps } from '../common/IconButton';
import { NoteCard } from './NoteCard';
import { NoteRulers } from './NoteRulers';

export type RoundButton = Pick<IconButtonProps, 'label' | 'icon' | 'color' | 'onPress'>;

interface NotesOverlayProps {
  screen: Dimensions;
  free: Box;
  notes: readonly Note[];
  /** From the lowest up, or null for none at all. The control that folds the notes joins them. */
  buttons: readonly RoundButton[] | null;
  /** Notes that an upload has just changed. */
  highlightedIds?: readonly string[];
  /** The note being written. It is shown whole if that is at all possible. */
  draftId?: string;
  onPress: (note: Note) => void;
}

const NONE: readonly string[] = [];

export const NotesOverlay = memo(function NotesOverlay(props: NotesOverlayProps): ReactElement {
  const { screen, free, notes, buttons, highlightedIds = NONE, draftId, onPress } = props;
  const { setLayout } = useMapCamera();
  const { fontScale } = useWindowDimensions();
  const [measuredLines, setMeasuredLines] = useState<Record<string, number>>({});
  const [foldedIds, setFoldedIds] = useState(NONE);
  const [unfoldedFor, setUnfoldedFor] = useState({ draftId, highlightedIds });

  // Only when the news comes, so that the reader can fold the note again at once.
  if (unfoldedFor.draftId !== draftId || unfoldedFor.highlightedIds !== highlightedIds) {
    setUnfoldedFor({ draftId, highlightedIds });
    setFoldedIds(foldedIds.filter((id) => id !== draftId && !highlightedIds.includes(id)));
  }

  const areAllFolded = notes.every(({ id }) => foldedIds.includes(id));
  const foldControl: RoundButton = areAllFolded
    ? { label: 'Unfold notes', icon: 'unfold-more', onPress: () => setFoldedIds(NONE) }
    : { label: 'Fold notes', icon: 'unfold-less', onPress: () => setFoldedIds(notes.map(({ id }) => id)) };
  const allButtons = buttons && notes.length > 0 ? [...buttons, foldControl] : (buttons ?? []);
  const buttonCount = allButtons.length;

  const layout = useMemo(() => {
    const input = { area: free, windowWidth: screen.width, fontScale, measuredLines, foldedIds, buttonCount };
    const together = layoutNotes({ ...input, notes, favouredIds: highlightedIds });
    // Notes that lack the room to be anything but tabs have no use for the control.
    if (buttons && !areAllFolded && together.notes.every(({ lines }) => lines === 0))
      return layoutNotes({ ...input, notes, buttonCount: buttons.length });
    const draft = together.notes.find(({ note }) => note.id === draftId);
    return draft && (draft.isCut || draft.lines === 0)
      ? layoutNotes({ ...input, notes: [draft.note], share: 1 })
      : together;
  }, [
    areAllFolded,
    buttonCount,
    buttons,
    draftId,
    foldedIds,
    fontScale,
    free,
    highlightedIds,
    measuredLines,
    notes,
    screen.width,
  ]);

  useEffect(() => {
    const onScreen = (box: Box): Box => ({ ...box, x: box.x + free.x, y: box.y + free.y });
    const covers = [...layout.notes.map(({ box }) => box), ...layout.buttons].map(onScreen);
    setLayout({ screen, free, clear: onScreen(layout.clear), covers });
  }, [free, layout, screen, setLayout]);

  return (
    <>
      {layout.notes.map((placed) => (
        <NoteCard
          key={placed.note.id}
          placed={placed}
          isHighlighted={highlightedIds.includes(placed.note.id)}
          onPress={onPress}
        />
      ))}
      {layout.buttons.map(({ x, y, width, height }, index) => (
        <IconButton
          key={index}
          {...allButtons[index]!}
          style={[styles.round, { left: x, top: y, width, height }]}
        />
      ))}
      <NoteRulers
        notes={layout.notes}
        onMeasure={(id, lines) =>
          setMeasuredLines((known) => (known[id] === lines ? known : { ...known, [id]: lines }))
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  round: { ...shadow, position: 'absolute', borderRadius: 999, backgroundColor: colors.surface },
});
