import { fromScreen, MAX_ZOOM, shortestWay, type Camera, type LatLng } from '@route-map/core';
import type { Map as MapLibre } from 'maplibre-gl';
import type { MapCamera } from '../../../stores/mapCamera';
import { GLIDE_MS } from './props';

// MapLibre's zoom counts 512-pixel tiles, and ours 256.
const toOptions = ({ lat, lng, zoom }: Camera): { center: [number, number]; zoom: number } => ({
  center: [lng, lat],
  zoom: zoom - 1,
});

// A finger wobbles more than MapLibre's default of 3 pixels allows.
const TAP_WOBBLE = 6;

export function startMapLibre(
  library: typeof import('maplibre-gl'),
  container: HTMLElement,
  { live, attach, report }: MapCamera,
  onTap: (place: LatLng) => void,
): MapLibre {
  library.setWorkerUrl(`/maplibre/${library.getVersion()}/maplibre-gl-worker.mjs`);
  const map = new library.Map({
    container,
    ...toOptions(live.getState().camera),
    maxZoom: MAX_ZOOM - 1,
    maxPitch: 0,
    attributionControl: false,
    doubleClickZoom: false,
    dragRotate: false,
    touchPitch: false,
    clickTolerance: TAP_WOBBLE,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // All that is needed of MapLibre's style sheet.
  Object.assign(map.getCanvas().style, { position: 'absolute', touchAction: 'none', cursor: 'crosshair' });

  const follow = (isSettled: boolean): void => {
    const { lat, lng } = map.getCenter();
    report({ lat, lng: shortestWay(lng, 360), zoom: map.getZoom() + 1 }, isSettled);
  };
  follow(true);
  map.on('move', () => follow(false));
  map.on('moveend', () => follow(true));
  map.on('click', ({ point }) => onTap(fromScreen(point, live.getState())));
  attach((camera) => map.easeTo({ ...toOptions(camera), duration: GLIDE_MS }));
  return map;
}
