import { fitCamera } from '../geo/camera.ts';
import { nearestWithinReach } from '../geo/handles.ts';
import {
  boxContains,
  boxesOverlap,
  screenProjection,
  shiftByPixels,
  surroundings,
  type Box,
  type Dimensions,
  type Insets,
  type Viewport,
} from '../geo/projection.ts';
import type { Annotation, Camera, LatLng, MapContents } from '../map/schema.ts';
import { annotationShape } from './shape.ts';

export interface ArrangedAnnotation {
  annotation: Annotation;
  /** Drawn as a small badge, because its text would cover another's at this zoom. */
  isShrunk: boolean;
  body: Box;
}

// Bodies are overestimated and padded, so a small overlap hides no text.
const HARMLESS_OVERLAP = 6;

/** The signs and bubbles around the screen. The one in front keeps its text; after it, the newest do. */
export function arrangeAnnotations(
  annotations: readonly Annotation[],
  viewport: Viewport,
  frontId: string | null,
): ArrangedAnnotation[] {
  const project = screenProjection(viewport);
  const nearby = surroundings(viewport);
  const byPriority = [...annotations]
    .reverse()
    .sort((a, b) => Number(b.id === frontId) - Number(a.id === frontId));
  const textBoxes: Box[] = [];
  return byPriority
    .map((annotation) => {
      const anchor = project(annotation);
      const { x, y, width, height } = annotationShape(annotation).body;
      const body = { x: anchor.x + x, y: anchor.y + y, width, height };
      const text = { ...body, width: width - HARMLESS_OVERLAP, height: height - HARMLESS_OVERLAP };
      const isShrunk = textBoxes.some((other) => boxesOverlap(text, other));
      if (!isShrunk) textBoxes.push(text);
      return { annotation, isShrunk, body };
    })
    .filter(({ body }) => boxesOverlap(body, nearby))
    .reverse();
}

/** What a tap lands on. Badges come first, as they are drawn on top. */
export function annotationAt(
  arranged: ArrangedAnnotation[],
  tap: LatLng,
  viewport: Viewport,
): Annotation | null {
  const badges = arranged.filter(({ isShrunk }) => isShrunk).map(({ annotation }) => annotation);
  const badge = nearestWithinReach(badges, tap, viewport.camera.zoom);
  if (badge !== null) return badges[badge]!;
  const spot = screenProjection(viewport)(tap);
  return arranged.find(({ isShrunk, body }) => !isShrunk && boxContains(body, spot))?.annotation ?? null;
}

const MOST_ZOOM_GIVEN_TO_SIGNS = 1;

/** Fits the route with its signs. Signs keep their size on screen, so the fit is refined a few times. */
export function fitContents(
  { points, annotations }: MapContents,
  screen: Dimensions,
  insets: Insets,
): Camera {
  const anchors = [...points, ...annotations];
  const closest = fitCamera(anchors, screen, insets);
  let camera = closest;
  for (let round = 0; round < 4; round++) {
    const { zoom } = camera;
    const corners = annotations.flatMap((annotation) => {
      const { x, y } = annotationShape(annotation).body;
      return [shiftByPixels(annotation, { x, y }, zoom), shiftByPixels(annotation, { x: -x, y }, zoom)];
    });
    const wider = fitCamera([...anchors, ...corners], screen, insets);
    if (wider.zoom < closest.zoom - MOST_ZOOM_GIVEN_TO_SIGNS) break;
    camera = wider;
  }
  return camera;
}
