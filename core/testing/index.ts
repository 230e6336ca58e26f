import { randomUUID } from 'node:crypto';
import { LIMITS, NOTE_POSITIONS, toPayload, type MapContents, type Payload } from '../index.ts';

/** A repeatable stream of numbers in [0, 1). */
export function seededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

interface SampleSize {
  points?: number;
  annotations?: number;
  notes?: number;
  seed?: number;
}

export const FULL_MAP: SampleSize = { points: LIMITS.points, annotations: LIMITS.annotations, notes: 6 };

const WORDS = 'gate left right bridge stairs ticket harbour north wait here toilets water exit lift'.split(
  ' ',
);

/** A winding walk from Monaco's harbour, with signs of 30 characters along it and notes of 100. */
export function sampleContents({
  points = 3,
  annotations = 0,
  notes = 0,
  seed = 1,
}: SampleSize = {}): MapContents {
  const random = seededRandom(seed);
  const text = (length: number): string =>
    Array.from({ length }, () => WORDS[Math.floor(random() * WORDS.length)])
      .join(' ')
      .slice(0, length - 1) + '.';
  let [lat, lng, heading] = [43.7355, 7.4212, 0];
  const route = Array.from({ length: points }, () => {
    heading += (random() - 0.5) * 1.6;
    lat += Math.cos(heading) * 0.0004;
    lng += Math.sin(heading) * 0.00055;
    return { id: randomUUID(), lat, lng };
  });
  return {
    points: route,
    annotations: Array.from({ length: annotations }, (_, index) => {
      const near = route[Math.floor((index * points) / annotations)] ?? { lat, lng };
      return {
        id: randomUUID(),
        kind: index % 2 ? 'bubble' : 'sign',
        lat: near.lat + random() * 0.0002,
        lng: near.lng + random() * 0.0002,
        text: text(30),
        text_color: '#000000',
        text_size: 'S',
        sign_color: index % 2 ? '#FFFFFF' : '#FFD60A',
        sign_size: 'M',
      };
    }),
    notes: NOTE_POSITIONS.slice(0, notes).map((position) => ({
      id: randomUUID(),
      text: text(100),
      text_color: '#000000',
      text_size: 'S',
      bg_color: '#FFF3B0',
      bg_size: 'S',
      position,
    })),
  };
}

export function samplePayload(size?: SampleSize): Payload {
  return toPayload(sampleContents(size));
}
