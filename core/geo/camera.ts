import type { Camera, LatLng } from '../map/schema.ts';
import {
  clamp,
  fromWorld,
  innerBox,
  screenProjection,
  shiftByPixels,
  toWorldPath,
  worldWidth,
  type Box,
  type Dimensions,
  type Insets,
  type Pixel,
  type Viewport,
} from './projection.ts';

export const WORLD_CAMERA: Camera = { lat: 25, lng: 10, zoom: 2 };
export const STREET_ZOOM = 17;
export const MAX_ZOOM = 21;
const CLOSEST_FIT_ZOOM = 19;

export function worldBounds(path: readonly Pixel[]): Box {
  const xs = path.map(({ x }) => x);
  const ys = path.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Puts `place` in the middle of the part of the screen that the insets leave. */
export function centreCamera(place: LatLng, zoom: number, { top, right, bottom, left }: Insets): Camera {
  return { ...shiftByPixels(place, { x: (right - left) / 2, y: (bottom - top) / 2 }, zoom), zoom };
}

export function fitCamera(
  places: readonly LatLng[],
  screen: Dimensions,
  insets: Insets,
  maxZoom = CLOSEST_FIT_ZOOM,
): Camera {
  if (places.length === 0) return WORLD_CAMERA;
  const bounds = worldBounds(toWorldPath(places));
  const room = innerBox(screen, insets);
  const scale = Math.min(room.width / bounds.width, room.height / bounds.height);
  const zoom = clamp(Math.log2(scale / worldWidth(0)), 0, maxZoom);
  const middle = fromWorld({ x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 });
  return centreCamera(middle, zoom, insets);
}

/** The smallest pan that brings `place` inside the insets, or null where it already is. */
export function cameraToReveal(place: LatLng, viewport: Viewport, insets: Insets): Camera | null {
  const { x, y } = screenProjection(viewport)(place);
  const room = innerBox(viewport, insets);
  const overshoot = {
    x: x - clamp(x, room.x, room.x + room.width),
    y: y - clamp(y, room.y, room.y + room.height),
  };
  if (Math.hypot(overshoot.x, overshoot.y) < 0.5) return null;
  const { camera } = viewport;
  return { ...shiftByPixels(camera, overshoot, camera.zoom), zoom: camera.zoom };
}
