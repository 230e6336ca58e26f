import { useNavigation } from '@react-navigation/native';
import { countOf } from '@route-map/core';
import { memo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useServices } from '../../contexts/ServicesContext';
import { IconButton } from '../common/IconButton';
import { MapHeader, RouteSummary } from '../map/MapHeader';
import { PlaceSearchPage } from './PlaceSearchPage';

const HINTS = { route: 'Tap the map to start', sign: 'Tap to place a sign', bubble: 'Tap to place a bubble' };

function EditorSummary(): ReactElement {
  const points = useEditorState(({ history }) => history.present.points);
  const mode = useEditorState((state) => state.mode);
  const hasSheet = useEditorState(({ sheet }) => sheet !== null);
  const needsHint = !hasSheet && (mode !== 'route' || points.length === 0);
  return <RouteSummary points={points} status={needsHint ? HINTS[mode] : countOf(points.length, 'point')} />;
}

/** Undo moves up here while the pad has the toolbar's place. */
function HistoryButtons(): ReactElement {
  const editor = useEditor();
  const hasPad = useEditorState(({ selection }) => selection !== null);
  const canUndo = useEditorState(({ history }) => history.past.length > 0);
  const canRedo = useEditorState(({ history, sheet }) => history.future.length > 0 && !sheet);
  return (
    <>
      {hasPad && <IconButton label="Undo" icon="undo" disabled={!canUndo} onPress={editor.undo} />}
      <IconButton label="Redo" icon="redo" disabled={!canRedo} onPress={editor.redo} />
    </>
  );
}

export const EditorHeader = memo(function EditorHeader({ id }: { id: string }): ReactElement {
  const editor = useEditor();
  const navigation = useNavigation();
  const title = useStore(useServices().ownMaps.store, ({ opened }) => opened[id]?.title ?? '');
  const hasPad = useEditorState(({ selection }) => selection !== null);
  const canOpenPad = useEditorState(
    ({ history, sheet, selection }) => history.present.points.length > 0 && !sheet && !selection,
  );
  const [isSearching, setIsSearching] = useState(false);

  const openPad = (): void => {
    editor.setMode('route');
    editor.select(0);
  };
  return (
    <MapHeader
      title={title}
      onBack={navigation.goBack}
      summary={<EditorSummary />}
      // The way to the points for a keyboard or a screen reader: the pad then steps through them all.
      action={canOpenPad ? { label: 'Adjust points', onPress: openPad } : undefined}
    >
      <HistoryButtons />
      {!hasPad && <IconButton label="Search" icon="search" onPress={() => setIsSearching(true)} />}
      {isSearching && <PlaceSearchPage onClose={() => setIsSearching(false)} />}
    </MapHeader>
  );
});
