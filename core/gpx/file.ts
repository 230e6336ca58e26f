import type { Annotation, LatLng } from '../map/schema.ts';

const MAX_MEGABYTES = 20;
export const MAX_GPX_BYTES = MAX_MEGABYTES * 1024 * 1024;

/** Its message is for the user, and names the cause. */
export class GpxError extends Error {
  override name = 'GpxError';
}

/** Call it with a picked file's size, before reading the file. */
export function checkGpxSize(bytes: number): void {
  if (bytes > MAX_GPX_BYTES) throw new GpxError(`This file is larger than ${MAX_MEGABYTES} MB.`);
}

/** A route, or one segment of a track. Segments stay apart, since nobody walked the jump between them. */
export interface GpxChoice {
  /** Tells it from the file's other choices. */
  label: string;
  /** The name that the file gives its route or track. */
  name: string | null;
  points: LatLng[];
  pointCount: number;
  metres: number;
}

export interface GpxWaypoint extends LatLng {
  name: string;
  kind: Annotation['kind'];
}

/** It has at least one choice or one waypoint. */
export interface GpxFile {
  name: string | null;
  choices: GpxChoice[];
  /** Only those with a name. */
  waypoints: GpxWaypoint[];
}
