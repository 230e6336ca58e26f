import {
  annotationAt,
  arrangeAnnotations,
  fitContents,
  STREET_ZOOM,
  type Annotation,
  type LatLng,
} from '@route-map/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLatestUpdate } from '../../hooks/useLatestUpdate';
import { useWhereAmI } from '../../hooks/useWhereAmI';
import type { ReceivedMap } from '../../stores/receivedStore';
import { AnnotationMarkers } from '../map/AnnotationMarkers';
import { MapFrame } from '../map/MapFrame';
import { PositionMarker } from '../map/PositionMarker';
import { RouteLine } from '../map/RouteLine';
import type { RoundButton } from '../notes/NotesOverlay';
import { ChangeMarkers } from './ChangeMarkers';
import { RouteEnds } from './RouteEnds';
import { ViewerHeader } from './ViewerHeader';
import { ViewerNotes } from './ViewerNotes';
import { ViewerNotices } from './ViewerNotices';

export function ViewerMap({ map }: { map: ReceivedMap }): ReactElement {
  const { code } = map;
  const { points, annotations, notes } = map.payload;
  const { received } = useServices();
  const camera = useMapCamera();
  const changes = useLatestUpdate(map);
  const { position, button: locate } = useWhereAmI();
  const [frontId, setFrontId] = useState<string | null>(null);
  const bringToFront = useCallback(({ id }: Annotation) => setFrontId(id), []);

  const buttons = useMemo<RoundButton[]>(() => {
    // Read when pressed, so that an update does not redraw the buttons and the notes with them.
    const fit = (): void =>
      camera.frame((screen, insets) =>
        fitContents(received.store.getState().opened[code]!.payload, screen, insets),
      );
    return [locate, { label: 'Fit route', icon: 'zoom-out-map', onPress: fit }];
  }, [camera, code, locate, received]);

  const onTap = (place: LatLng): void => {
    const viewport = camera.live.getState();
    const tapped = annotationAt(arrangeAnnotations(annotations, viewport, frontId), place, viewport);
    if (tapped) bringToFront(tapped);
  };
  const goTo = (annotation: Annotation): void => {
    bringToFront(annotation);
    camera.centre(annotation, Math.max(STREET_ZOOM, camera.live.getState().camera.zoom));
  };

  return (
    <MapFrame
      onTap={onTap}
      top={
        <>
          <ViewerHeader map={map} onPick={goTo} />
          <ViewerNotices map={map} changes={changes} />
        </>
      }
      overlay={(screen, free) => (
        <ViewerNotes
          screen={screen}
          free={free}
          notes={notes}
          buttons={buttons}
          highlightedIds={changes?.noteIds.length ? changes.noteIds : undefined}
        />
      )}
    >
      <RouteLine points={points} />
      {changes && <ChangeMarkers places={changes.places} />}
      <AnnotationMarkers annotations={annotations} frontId={frontId} onPress={bringToFront} />
      <RouteEnds start={points[0]!} finish={points.at(-1)!} />
      {position && <PositionMarker at={position} />}
    </MapFrame>
  );
}
