import { describeLength, routeMetres } from '../geo/distance.ts';
import { LIMITS } from '../map/limits.ts';
import type { Annotation, MapContents } from '../map/schema.ts';
import { countCharacters, countOf, cutToLength } from '../map/text.ts';
import type { GpxChoice, GpxFile } from './file.ts';
import { simplifyTo } from './simplify.ts';

export interface ImportedMap {
  title: string;
  contents: MapContents;
  /** Sentences for the user on whatever the map could not take as it was. */
  notices: string[];
}

const SIGN_STYLE = { text_color: '#000000', text_size: 'M', sign_color: '#FFD60A', sign_size: 'M' } as const;
const REPLACEMENT_CHARACTER = '\uFFFD';

function titleOf(file: GpxFile, choice: GpxChoice | undefined): string {
  const oneOfSeveral = file.choices.length > 1 && choice?.name ? choice.label : null;
  return (oneOfSeveral ?? file.name ?? choice?.name ?? 'Imported map').replace(/\s+/g, ' ');
}

/** `choice` is one of `file.choices`, or undefined for a file that has only waypoints. */
export function gpxToMap(file: GpxFile, choice: GpxChoice | undefined, newId: () => string): ImportedMap {
  const title = titleOf(file, choice);
  const points = simplifyTo(LIMITS.points, choice?.points ?? []).map((place) => ({ id: newId(), ...place }));
  const waypoints = file.waypoints.slice(0, LIMITS.annotations);
  const annotations = waypoints.map(({ name, ...waypoint }): Annotation => ({
    id: newId(),
    ...waypoint,
    text: cutToLength(name, LIMITS.annotationLength),
    ...SIGN_STYLE,
  }));
  const longNames = waypoints.filter(({ name }) => countCharacters(name) > LIMITS.annotationLength).length;

  const notices = [
    !choice && 'The file has no route or track, so the map has only signs. Tap the map to draw a route.',
    choice &&
      points.length < choice.pointCount &&
      `A map holds at most ${LIMITS.points} points, so the route was simplified from ${choice.pointCount} ` +
        `points (${describeLength(choice.metres)}) to ${points.length} (${describeLength(routeMetres(points))}).`,
    waypoints.length < file.waypoints.length &&
      `A map holds at most ${LIMITS.annotations} signs, so only the first ${waypoints.length} of the ` +
        `${file.waypoints.length} waypoints were taken.`,
    longNames > 0 &&
      `The text of ${countOf(longNames, 'sign')} was cut to ${LIMITS.annotationLength} characters.`,
    countCharacters(title) > LIMITS.titleLength && `The title was cut to ${LIMITS.titleLength} characters.`,
    [title, ...waypoints.map(({ name }) => name)].some((name) => name.includes(REPLACEMENT_CHARACTER)) &&
      `Some letters show as ${REPLACEMENT_CHARACTER} because the file is not UTF-8. To keep them, save it as UTF-8.`,
  ].filter((notice) => typeof notice === 'string');

  return {
    title: cutToLength(title, LIMITS.titleLength),
    contents: { points, annotations, notes: [] },
    notices,
  };
}
