import { metresBetween, type FoundPlace, type LatLng } from '@route-map/core';

export const MAX_RESULTS = 8;

export interface PlaceQuery {
  words: string[];
  near?: LatLng;
}

/** A point of `score` is worth about ten times the population, or a tenth of the distance. */
export interface Candidate extends FoundPlace {
  score: number;
}

export const WHOLE_NAME_SCORE = 3;
export const NEAREST_SCORE = 3.5;

export function nearnessScore(place: LatLng, near: LatLng | undefined): number {
  return near ? Math.max(0, NEAREST_SCORE - 0.8 * Math.log10(1 + metresBetween(place, near) / 100)) : 0;
}

/** One place is often mapped several times: as an outline and an entrance, or piece by piece. */
const SAME_PLACE_METRES = 250;

export function pickBest(candidates: Candidate[]): FoundPlace[] {
  const best: FoundPlace[] = [];
  for (const { lat, lng, label, zoom } of candidates.toSorted((a, b) => b.score - a.score)) {
    const place = { lat, lng, label, zoom };
    if (best.some((other) => other.label === label && metresBetween(other, place) < SAME_PLACE_METRES))
      continue;
    if (best.push(place) === MAX_RESULTS) break;
  }
  return best;
}
