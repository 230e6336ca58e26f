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
import { badgeSpreader, badgeThinner } from './badges.ts';
import { annotationShape } from './shape.ts';

export interface ArrangedAnnotation {
  annotation: Annotation;
  /** Where it is drawn as a small badge, if its text would cover another's at this zoom. */
  badgeAt: LatLng | null;
  body: Box;
}

// Bodies are overestimated and padded, so a small overlap hides no text.
const HARMLESS_OVERLAP = 6;
// Further out, a badge for every sign would bury the route, and zooming in brings them back.
const SPREAD_FROM_ZOOM = 16;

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
  const shown = byPriority
    .map((annotation) => {
      const anchor = project(annotation);
      const { x, y, width, height } = annotationShape(annotation).body;
      const body = { x: anchor.x + x, y: anchor.y + y, width, height };
      const text = { ...body, width: width - HARMLESS_OVERLAP, height: height - HARMLESS_OVERLAP };
      const isShrunk = textBoxes.some((other) => boxesOverlap(text, other));
      if (!isShrunk) textBoxes.push(text);
      return { annotation, anchor, isShrunk, body };
    })
    .filter(({ body }) => boxesOverlap(body, nearby));

  const { zoom } = viewport.camera;
  // Down to the anchor, since the strip beside a post belongs to its marker too.
  const figures = shown.flatMap(({ anchor, isShrunk, body }) =>
    isShrunk ? [] : [{ ...body, height: anchor.y - body.y }],
  );
  const placeBadge = zoom >= SPREAD_FROM_ZOOM ? badgeSpreader(figures) : badgeThinner();
  return shown
    .flatMap(({ annotation, anchor, isShrunk, body }): ArrangedAnnotation[] => {
      if (!isShrunk) return [{ annotation, body, badgeAt: null }];
      const offset = placeBadge(anchor);
      return offset ? [{ annotation, body, badgeAt: shiftByPixels(annotation, offset, zoom) }] : [];
    })
    .reverse();
}

/** What a tap lands on. Texts come first, as they are drawn over the badges. */
export function annotationAt(
  arranged: ArrangedAnnotation[],
  tap: LatLng,
  viewport: Viewport,
): Annotation | null {
  const spot = screenProjection(viewport)(tap);
  const whole = arranged.find(({ badgeAt, body }) => !badgeAt && boxContains(body, spot));
  if (whole) return whole.annotation;
  const badges = arranged.flatMap(({ annotation, badgeAt }) => (badgeAt ? [{ annotation, ...badgeAt }] : []));
  const nearest = nearestWithinReach(badges, tap, viewport.camera.zoom);
  if (nearest !== null) return badges[nearest]!.annotation;
  // The strip down to the anchor is part of the marker, and a phone may report that tap to the map as well.
  const standing = arranged.find(
    ({ annotation, badgeAt, body }) =>
      !badgeAt && boxContains({ ...body, height: body.height + annotationShape(annotation).stem }, spot),
  );
  return standing?.annotation ?? null;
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
