import { fitContents } from '@route-map/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Loading } from '../components/common/Loading';
import { UnopenedMap } from '../components/map/UnopenedMap';
import { ViewerMap } from '../components/viewer/ViewerMap';
import { MapCameraContext } from '../contexts/MapCameraContext';
import { useServices } from '../contexts/ServicesContext';
import { useOpenedMap } from '../hooks/useOpenedMap';
import type { ScreenProps } from '../navigation/routes';
import { createMapCamera } from '../stores/mapCamera';
import type { ReceivedMap } from '../stores/receivedStore';

function OpenViewer({ map }: { map: ReceivedMap }): ReactElement {
  const { received } = useServices();
  const [camera] = useState(() =>
    createMapCamera((screen, insets) => fitContents(map.payload, screen, insets)),
  );
  useEffect(() => received.markSeen(map.code), [map.code, map.version, received]);
  return (
    <MapCameraContext value={camera}>
      <ViewerMap map={map} />
    </MapCameraContext>
  );
}

function HeldMapViewer({ code, onBack }: { code: string; onBack: () => void }): ReactElement {
  const { received } = useServices();
  const failure = useOpenedMap(received, code);
  const map = useStore(
    received.store,
    useShallow(({ opened }) => opened[code]),
  );
  const isHeld = useStore(received.store, ({ summaries }) =>
    summaries.some((summary) => summary.code === code),
  );
  if (map) return <OpenViewer map={map} />;
  return <UnopenedMap isOnDevice={isHeld} failure={failure} onBack={onBack} />;
}

/** A link may name a code that is not held yet. If adding it fails, Add by Code says why and what to do. */
export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactElement {
  const { received } = useServices();
  const { code: linked } = route.params;
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    received.add(linked).then(
      (added) => isCurrent && setCode(added),
      () => isCurrent && navigation.replace('AddByCode', { code: linked }),
    );
    return () => {
      isCurrent = false;
    };
  }, [linked, navigation, received]);

  return code ? <HeldMapViewer key={code} code={code} onBack={navigation.popToTop} /> : <Loading />;
}
