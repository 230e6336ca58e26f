// What the index holds for a place, and the queries that find it. Terms are made here and not by
// PostgreSQL's text search, whose idea of a letter depends on the database's locale.
import { shortestWay, type LatLng } from '@route-map/core';
import type { PlaceQuery } from './ranking.ts';
import { hasDigit, spellingsOf } from './words.ts';

/** The sizes, in degrees, of the grid squares that a place is filed under: a few streets, a town, a county. */
const GRIDS = [0.004, 0.03, 0.25];
/** Addresses far outnumber everything else, so their words are filed apart, for searches with a number. */
const ADDRESS = '#';
const WHOLE_NAME = '=';
const LANDMARK = '!';
const LANDMARK_IMPORTANCE = 1.5;
const SHORTEST_PREFIX = 3;

export interface SearchablePlace extends LatLng {
  isAddress: boolean;
  importance: number;
  /** The words of each name. */
  names: string[][];
  /** Words that may come with a name, such as the postcode. */
  context: string[];
}

function squareOf({ lat, lng }: LatLng, size: number): string {
  return `@${size}/${Math.floor(lat / size)}/${Math.floor(shortestWay(lng, 360) / size)}`;
}

const wholeName = (words: string[]): string => WHOLE_NAME + words.toSorted().join('+').slice(0, 200);

export function termsOf(place: SearchablePlace): string[] {
  const words = [...place.names.flat(), ...place.context].map((word) => word.slice(0, 200));
  return [
    ...(place.isAddress ? words.map((word) => ADDRESS + word) : [...words, ...place.names.map(wholeName)]),
    ...GRIDS.map((size) => squareOf(place, size)),
    ...(place.importance >= LANDMARK_IMPORTANCE ? [LANDMARK] : []),
  ];
}

// Terms hold no quote or backslash, so they need no escaping.
const anyOf = (terms: string[]): string => `(${terms.map((term) => `'${term}'`).join('|')})`;

/** The last word may be unfinished. */
function allWords(words: string[], mark: string): string {
  return words
    .map((word, index) => {
      const unfinished = index === words.length - 1 && word.length >= SHORTEST_PREFIX && !hasDigit(word);
      return unfinished && spellingsOf(word).length === 1
        ? `'${mark}${word}':*`
        : anyOf(spellingsOf(word).map((spelling) => mark + spelling));
    })
    .join('&');
}

/** The tsquery for every place that has all the words. */
export function matchQuery(words: string[]): string {
  const marks = words.some(hasDigit) ? ['', ADDRESS] : [''];
  return `(${marks.map((mark) => allWords(words, mark)).join('|')})`;
}

/** The tsqueries for the likeliest matches: whole names, landmarks, and those in ever larger squares around `near`. */
export function likelyQueries({ words, near }: PlaceQuery): string[] {
  const steps = [-1, 0, 1];
  const around = (centre: LatLng, size: number): string[] =>
    steps.flatMap((up) =>
      steps.map((right) => squareOf({ lat: centre.lat + up * size, lng: centre.lng + right * size }, size)),
    );
  const narrowings = [[LANDMARK], ...(near ? GRIDS.map((size) => around(near, size)) : [])];
  return [anyOf([wholeName(words)]), ...narrowings.map((terms) => `${matchQuery(words)}&${anyOf(terms)}`)];
}
