import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { UnopenedMap } from '../components/map/UnopenedMap';
import { EditorMap } from '../components/editor/EditorMap';
import { EditorContext } from '../contexts/EditorContext';
import { MapCameraContext } from '../contexts/MapCameraContext';
import { useServices } from '../contexts/ServicesContext';
import { useEditorSession } from '../hooks/useEditorSession';
import { useOpenedMap } from '../hooks/useOpenedMap';
import type { ScreenProps } from '../navigation/routes';

function OpenEditor({ id }: { id: string }): ReactElement {
  const { editor, camera } = useEditorSession(id);
  return (
    <EditorContext value={editor}>
      <MapCameraContext value={camera}>
        <GestureHandlerRootView>
          <EditorMap id={id} />
        </GestureHandlerRootView>
      </MapCameraContext>
    </EditorContext>
  );
}

function StoredMapEditor({ id, onBack }: { id: string; onBack: () => void }): ReactElement {
  const { ownMaps } = useServices();
  const failure = useOpenedMap(ownMaps, id);
  const isOpen = useStore(ownMaps.store, ({ opened }) => id in opened);
  const isListed = useStore(ownMaps.store, ({ summaries }) => summaries.some((summary) => summary.id === id));

  if (isOpen) return <OpenEditor id={id} />;
  return <UnopenedMap isOnDevice={isListed} failure={failure} onBack={onBack} />;
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  return <StoredMapEditor key={route.params.id} id={route.params.id} onBack={navigation.popToTop} />;
}
