import {
  boxContains,
  cameraToReveal,
  centreCamera,
  insetsAround,
  offsetsFrom,
  screenProjection,
  type Box,
  type Camera,
  type Dimensions,
  type Insets,
  type LatLng,
  type Viewport,
} from '@route-map/core';
import { createStore, type StoreApi } from 'zustand';

/** What lies over the map, in the screen's coordinates. */
export interface MapLayout {
  screen: Dimensions;
  /** Between the bars at the top and the bottom. */
  free: Box;
  /** The band of `free` that no note or round button reaches into. */
  clear: Box;
  /** The notes and round buttons. */
  covers: Box[];
}

/** Chooses a camera, given the insets that keep its subject clear of everything over the map. */
export type Framing = (screen: Dimensions, insets: Insets) => Camera;

interface MapCameraState {
  viewport: Viewport | null;
  layout: MapLayout | null;
}

export interface MapCamera {
  /** `viewport` is null until the screen is measured. It follows a gesture in coarse steps, for React. */
  store: StoreApi<MapCameraState>;
  /** Follows every frame of a gesture. */
  live: StoreApi<Viewport>;
  setLayout(layout: MapLayout): void;
  /** The surface lends its way of moving, and reports where it is. */
  attach(glideTo: (camera: Camera) => void): void;
  report(camera: Camera, isSettled: boolean): void;
  frame(framing: Framing): void;
  centre(place: LatLng, zoom: number): void;
  isInView(place: LatLng): boolean;
  /** Pans as little as it can, and not at all where `place` shows already. */
  reveal(place: LatLng): void;
}

const SUBJECT_MARGIN = 24;
const STEP_PIXELS = 100;
const STEP_ZOOM = 0.5;

function hasDrifted(from: Camera, to: Camera): boolean {
  const { x, y } = offsetsFrom(from, to.zoom)(to);
  return Math.hypot(x, y) > STEP_PIXELS || Math.abs(from.zoom - to.zoom) > STEP_ZOOM;
}

export function createMapCamera(opening: Framing): MapCamera {
  const store = createStore<MapCameraState>(() => ({ viewport: null, layout: null }));
  const live = createStore<Viewport>(() => ({ camera: { lat: 0, lng: 0, zoom: 0 }, width: 0, height: 0 }));
  let glideTo: ((camera: Camera) => void) | null = null;

  const report: MapCamera['report'] = (camera, isSettled) => {
    live.setState({ camera });
    const { viewport } = store.getState();
    if (viewport && (isSettled || hasDrifted(viewport.camera, camera)))
      store.setState({ viewport: live.getState() });
  };
  const moveTo = (camera: Camera): void => (glideTo ? glideTo(camera) : report(camera, true));
  const frame: MapCamera['frame'] = (framing) => {
    const { layout } = store.getState();
    if (layout) moveTo(framing(layout.screen, insetsAround(layout.clear, layout.screen, SUBJECT_MARGIN)));
    else opening = framing;
  };
  const cameraThatShows = (place: LatLng): Camera | null => {
    const { layout } = store.getState();
    if (!layout) return null;
    const viewport = live.getState();
    const within = (box: Box): Camera | null =>
      cameraToReveal(place, viewport, insetsAround(box, layout.screen, SUBJECT_MARGIN));
    const nearest = within(layout.free);
    const spot = screenProjection({ ...viewport, camera: nearest ?? viewport.camera })(place);
    return layout.covers.some((cover) => boxContains(cover, spot)) ? within(layout.clear) : nearest;
  };

  return {
    store,
    live,
    report,
    frame,
    setLayout(layout) {
      const { screen, clear } = layout;
      const { viewport } = store.getState();
      if (!viewport) live.setState({ camera: opening(screen, insetsAround(clear, screen, SUBJECT_MARGIN)) });
      const isResized = viewport?.width !== screen.width || viewport.height !== screen.height;
      if (isResized) live.setState({ width: screen.width, height: screen.height });
      store.setState({ layout, viewport: isResized ? live.getState() : viewport });
    },
    attach(glide) {
      glideTo = glide;
    },
    centre: (place, zoom) => frame((_, insets) => centreCamera(place, zoom, insets)),
    isInView: (place) => cameraThatShows(place) === null,
    reveal(place) {
      const camera = cameraThatShows(place);
      if (camera) moveTo(camera);
    },
  };
}
