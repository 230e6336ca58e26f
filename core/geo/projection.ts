import type { Camera, LatLng } from '../map/schema.ts';
import { RADIANS } from './distance.ts';

export interface Pixel {
  x: number;
  y: number;
}
export interface Dimensions {
  width: number;
  height: number;
}
export interface Box extends Pixel, Dimensions {}
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
/** A north-up, flat map of this size in dp. */
export interface Viewport extends Dimensions {
  camera: Camera;
}

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function worldWidth(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** The equivalent of `value` that lies within half a period of zero. */
export function shortestWay(value: number, period: number): number {
  return Math.abs(value) <= period / 2 ? value : value - period * Math.round(value / period);
}

const MAX_LATITUDE = 85.0511287798;

/** Web Mercator, with the whole world in the unit square. */
export function toWorld({ lat, lng }: LatLng): Pixel {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Pixel): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS,
    lng: shortestWay((x - 0.5) * 360, 360),
  };
}

/** The path in world units. Each leg goes the short way round, so x may leave the unit square. */
export function toWorldPath(places: readonly LatLng[]): Pixel[] {
  let previous: Pixel | undefined;
  return places.map((place) => {
    const world = toWorld(place);
    if (previous) world.x -= Math.round(world.x - previous.x);
    return (previous = world);
  });
}

/** The place that lies `offset` dp away on screen. The other axis keeps its exact value. */
export function shiftByPixels(place: LatLng, offset: Pixel, zoom: number): LatLng {
  const scale = worldWidth(zoom);
  const { x, y } = toWorld(place);
  const moved = fromWorld({ x: x + offset.x / scale, y: y + offset.y / scale });
  return { lat: offset.y === 0 ? place.lat : moved.lat, lng: offset.x === 0 ? place.lng : moved.lng };
}

/** Gives each place's offset in dp from `origin`, the short way round. */
export function offsetsFrom(origin: LatLng, zoom: number): (place: LatLng) => Pixel {
  const scale = worldWidth(zoom);
  const start = toWorld(origin);
  return (place) => {
    const { x, y } = toWorld(place);
    return { x: shortestWay(x - start.x, 1) * scale, y: (y - start.y) * scale };
  };
}

export function screenProjection({ camera, width, height }: Viewport): (place: LatLng) => Pixel {
  const offsetOf = offsetsFrom(camera, camera.zoom);
  return (place) => {
    const { x, y } = offsetOf(place);
    return { x: x + width / 2, y: y + height / 2 };
  };
}

export function fromScreen({ x, y }: Pixel, { camera, width, height }: Viewport): LatLng {
  return shiftByPixels(camera, { x: x - width / 2, y: y - height / 2 }, camera.zoom);
}

export function boxContains(box: Box, { x, y }: Pixel): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function evenInsets(size: number): Insets {
  return { top: size, right: size, bottom: size, left: size };
}

/** What is left of a screen inside the insets. Negative insets reach beyond it. */
export function innerBox({ width, height }: Dimensions, { top, right, bottom, left }: Insets): Box {
  return {
    x: left,
    y: top,
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

/** The screen and a margin around it, so that a short pan finds things already drawn. */
export function surroundings(screen: Dimensions): Box {
  return innerBox(screen, evenInsets(-120));
}

/** The insets that leave exactly `box` of the screen, less a margin inside it. */
export function insetsAround(box: Box, screen: Dimensions, margin: number): Insets {
  const [across, down] = [Math.min(margin, box.width / 3), Math.min(margin, box.height / 3)];
  return {
    top: box.y + down,
    right: screen.width - box.x - box.width + across,
    bottom: screen.height - box.y - box.height + down,
    left: box.x + across,
  };
}
