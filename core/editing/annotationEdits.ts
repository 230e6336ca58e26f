import { dequal } from 'dequal/lite';
import { LIMITS } from '../map/limits.ts';
import { PALETTE } from '../map/palette.ts';
import type { Annotation, LatLng, MapContents } from '../map/schema.ts';

const PLAIN = { text: '', text_color: PALETTE.Black, text_size: 'M', sign_size: 'M' } as const;

export const NEW_ANNOTATIONS: Record<Annotation['kind'], Omit<Annotation, 'id' | keyof LatLng>> = {
  sign: { ...PLAIN, kind: 'sign', sign_color: PALETTE.Yellow },
  bubble: { ...PLAIN, kind: 'bubble', sign_color: PALETTE.White },
};

export function annotationRefusal({ annotations }: MapContents): string | null {
  return annotations.length < LIMITS.annotations
    ? null
    : `A map holds at most ${LIMITS.annotations} signs and bubbles.`;
}

export function saveAnnotation(contents: MapContents, saved: Annotation): MapContents {
  const existing = contents.annotations.find(({ id }) => id === saved.id);
  if (dequal(existing, saved)) return contents;
  const annotations = existing
    ? contents.annotations.map((annotation) => (annotation === existing ? saved : annotation))
    : [...contents.annotations, saved];
  return { ...contents, annotations };
}

export function moveAnnotation(contents: MapContents, id: string, { lat, lng }: LatLng): MapContents {
  const existing = contents.annotations.find((annotation) => annotation.id === id);
  return existing ? saveAnnotation(contents, { ...existing, lat, lng }) : contents;
}

export function deleteAnnotation(contents: MapContents, id: string): MapContents {
  return { ...contents, annotations: contents.annotations.filter((annotation) => annotation.id !== id) };
}
