import { routeMetres } from '../geo/distance.ts';
import type { LatLng } from '../map/schema.ts';
import { checkGpxSize, GpxError, type GpxChoice, type GpxFile, type GpxWaypoint } from './file.ts';
import { withoutControls } from './write.ts';
import { attributeOf, childrenOf, readGpxElement, textOf, type XmlElement } from './xml.ts';

/** Some programs write the decimal comma of their user's language. */
const DECIMAL = /^\s*[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?\s*$/i;
const AXES = { lat: { word: 'latitude', limit: 90 }, lon: { word: 'longitude', limit: 180 } };

function readPlace(element: XmlElement, describe: () => string): LatLng {
  const degrees = (axis: keyof typeof AXES): number => {
    const { word, limit } = AXES[axis];
    const text = attributeOf(element, axis);
    if (!text) throw new GpxError(`${describe()} has no ${word}.`);
    const value = Number(text.replace(',', '.'));
    if (DECIMAL.test(text) && Math.abs(value) <= limit) return value;
    throw new GpxError(
      `${describe()} has the ${word} “${text.slice(0, 30)}”. It must be a number from -${limit} to ${limit}.`,
    );
  };
  return { lat: degrees('lat'), lng: degrees('lon') };
}

function nameOf(element: XmlElement | undefined): string | null {
  const lines = withoutControls(textOf(childrenOf(element, 'name')[0])).split(/\r\n?|\n/);
  return (
    lines
      .map((line) => line.trim())
      .join('\n')
      .trim() || null
  );
}

/** `parts` are a track's segments, or the one list of a route's points. */
function readChoices(line: XmlElement, unnamed: string, parts: XmlElement[][]): GpxChoice[] {
  const name = nameOf(line)?.replace(/\s+/g, ' ') ?? null;
  const filled = parts.filter((part) => part.length > 0);
  return filled.map((part, partIndex) => {
    const label =
      (name ?? unnamed) + (filled.length > 1 ? `, part ${partIndex + 1} of ${filled.length}` : '');
    const points = part.map((point, index) => readPlace(point, () => `Point ${index + 1} of “${label}”`));
    return { label, name, points, pointCount: points.length, metres: routeMetres(points) };
  });
}

function readWaypoints(gpx: XmlElement): GpxWaypoint[] {
  return childrenOf(gpx, 'wpt').flatMap((waypoint, index) => {
    const name = nameOf(waypoint);
    if (name === null) return [];
    const kind = textOf(childrenOf(waypoint, 'type')[0]) === 'bubble' ? 'bubble' : 'sign';
    return { ...readPlace(waypoint, () => `Waypoint ${index + 1}`), name, kind };
  });
}

/** Reads GPX 1.0 and 1.1, or throws a `GpxError`. */
export function readGpx(text: string): GpxFile {
  checkGpxSize(text.length);
  const gpx = readGpxElement(text);
  const routes = childrenOf(gpx, 'rte').flatMap((route, index) =>
    readChoices(route, `Route ${index + 1}`, [childrenOf(route, 'rtept')]),
  );
  const tracks = childrenOf(gpx, 'trk').flatMap((track, index) => {
    const segments = childrenOf(track, 'trkseg').map((segment) => childrenOf(segment, 'trkpt'));
    return readChoices(track, `Track ${index + 1}`, segments);
  });
  const choices = [...routes, ...tracks];
  const waypoints = readWaypoints(gpx);
  if (choices.length === 0 && waypoints.length === 0) {
    throw new GpxError('This GPX file has no route points, track points or named waypoints.');
  }
  return { name: nameOf(childrenOf(gpx, 'metadata')[0]) ?? nameOf(gpx), choices, waypoints };
}
