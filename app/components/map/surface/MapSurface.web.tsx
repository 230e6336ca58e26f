import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useMapCamera } from '../../../contexts/MapCameraContext';
import { useToast } from '../../../contexts/ToastContext';
import { reportError } from '../../../services/crashes';
import { colors } from '../../../style/theme';
import type { MapSurfaceProps } from './props';
import { startMapLibre } from './startMapLibre.web';
import { useBaseMap } from './useBaseMap.web';

const FILL: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip', zIndex: 0 };

/**
 * MapLibre draws the ground. Lines and pins lie over it in the page, so that an edit shows in the same frame
 * and not after a trip to MapLibre's worker.
 */
export function MapSurface({ onTap, children }: MapSurfaceProps): ReactElement {
  const camera = useMapCamera();
  const toast = useToast();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const style = useBaseMap()?.style;
  const tap = useEffectEvent(onTap);

  useEffect(() => {
    let started: MapLibre | undefined;
    import('maplibre-gl')
      .then((library) => {
        if (container.current) setMap((started = startMapLibre(library, container.current, camera, tap)));
      })
      .catch((error: unknown) => {
        reportError(error);
        toast('The map could not start. It needs WebGL, and a connection on the first visit.');
      });
    return () => started?.remove();
  }, [camera, toast]);

  useEffect(() => {
    if (style) map?.setStyle(style);
  }, [map, style]);

  return (
    <>
      <div
        ref={container}
        data-testid="map-ground"
        aria-busy={!map}
        style={{ ...FILL, background: colors.land }}
      />
      <div style={{ ...FILL, pointerEvents: 'none' }}>{children}</div>
    </>
  );
}
