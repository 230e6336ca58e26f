import { fitCamera } from '../geo/camera.ts';
import { LIMITS } from './limits.ts';
import type { MapContents, Payload } from './schema.ts';

const TYPICAL_PHONE = { width: 360, height: 640 };
const MARGIN = { top: 48, right: 48, bottom: 48, left: 48 };

export function canUpload(contents: MapContents): boolean {
  return contents.points.length >= LIMITS.minPoints;
}

/** The camera is fitted to the route: the maker's own view may show where they are, so it stays local. */
export function toPayload({ points, annotations, notes }: MapContents): Payload {
  const { lat, lng, zoom } = fitCamera(points, TYPICAL_PHONE, MARGIN);
  // Rounded so that most nudges leave it out of the patch.
  const camera = { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)), zoom: Number(zoom.toFixed(1)) };
  return { points, annotations, notes, camera };
}
