import type { Camera } from '../map/schema.ts';
import { EARTH_RADIUS_METRES, RADIANS } from './distance.ts';
import { worldWidth } from './projection.ts';

/** The longest round distance that fits in `maxWidth` dp at the middle of the map. */
export function scaleBar({ lat, zoom }: Camera, maxWidth: number): { width: number; label: string } {
  const metresPerPixel = (2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(lat * RADIANS)) / worldWidth(zoom);
  const most = metresPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= most) ?? 1);
  return { width: metres / metresPerPixel, label: metres < 1000 ? `${metres} m` : `${metres / 1000} km` };
}
