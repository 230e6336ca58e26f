import type { LatLng } from '@route-map/core';
import { readCities, type City } from '../geodata/cities.ts';
import {
  MAX_RESULTS,
  NEAREST_SCORE,
  nearnessScore,
  WHOLE_NAME_SCORE,
  type Candidate,
  type PlaceQuery,
} from './ranking.ts';
import { regionOf, type Region } from './regions.ts';
import { hasDigit, spellingsOf, wordsOf } from './words.ts';

const CITY_ZOOM = 12;

export interface CityQuery extends PlaceQuery {
  /** Leaves out names that only begin with the words. */
  wholeNames?: boolean;
}

interface IndexedCity extends LatLng {
  name: string;
  region: Region;
  sizeScore: number;
}

const cities: IndexedCity[] = [];
/**
 * Every name, as lines of `name<tab>city`, in one string for each pair of first letters. A million names
 * take little room that way, and `indexOf` searches them. `city` is negative for a name in another language.
 */
const linesByStart = new Map<string, string>();

/** Three capitals are an airport's code, which stands for its city only where that is huge, as in NYC. */
function otherNamesOf({ otherNames, population }: City): string[] {
  return otherNames
    .split(',')
    .filter((name) => name !== '' && (population > 5e6 || !/^[A-Z]{3}$/.test(name)));
}

function buildIndex(): void {
  const waiting = new Map<string, string[]>();
  // Now and then, since a million separate strings would take ten times the memory of the finished index.
  const mergeWaiting = (): void => {
    for (const [start, lines] of waiting)
      linesByStart.set(start, [linesByStart.get(start) ?? '\n', ...lines].join(''));
    waiting.clear();
  };
  for (const city of readCities()) {
    const { name, lat, lng, population } = city;
    const sizeScore = Math.log10(Math.max(population, 500)) - (city.minor ? 0.5 : 0);
    const number = cities.push({ name, lat, lng, sizeScore, region: regionOf(city) });
    const spellings = [...new Set([name, ...otherNamesOf(city)].map((one) => wordsOf(one).join(' ')))];
    spellings.forEach((spelling, index) => {
      const line = `${spelling}\t${index === 0 ? number : -number}\n`;
      const start = line.slice(0, 2);
      if (!waiting.get(start)?.push(line)) waiting.set(start, [line]);
    });
    if (number % 20_000 === 0) mergeWaiting();
  }
  mergeWaiting();
}

/** Calls `found` with each city that has a name beginning with `start`, and how well that name fits. */
function findNames(start: string, found: (city: IndexedCity, fit: number) => void): void {
  const lines = linesByStart.get(start.slice(0, 2)) ?? '';
  const typed = start.trimEnd().length;
  const sought = `\n${start}`;
  for (let at = lines.indexOf(sought); at !== -1; at = lines.indexOf(sought, at + 1)) {
    const tab = lines.indexOf('\t', at);
    const number = Number(lines.slice(tab + 1, lines.indexOf('\n', tab)));
    const share = typed / (tab - at - 1);
    const fit = share === 1 ? WHOLE_NAME_SCORE : share;
    const foreignPenalty = share === 1 ? 0.7 : 2;
    found(cities[Math.abs(number) - 1]!, number > 0 ? fit : fit - foreignPenalty);
  }
}

/** The words are a city's name, or the start of one, and then perhaps its state and country. */
export default function searchCities({ words: typed, near, wholeNames }: CityQuery): Candidate[] {
  if (cities.length === 0) buildIndex();
  let best: { city: IndexedCity; score: number }[] = [];
  // A short prefix matches tens of thousands of names, so most are dismissed before their distance is known.
  const consider = (city: IndexedCity, fit: number): void => {
    const toBeat = best[MAX_RESULTS - 1]?.score ?? -Infinity;
    if (city.sizeScore + fit + (near ? NEAREST_SCORE : 0) <= toBeat) return;
    const score = city.sizeScore + fit + nearnessScore(city, near);
    if (score <= toBeat || best.some((other) => other.city === city && other.score >= score)) return;
    best = [...best.filter((other) => other.city !== city), { city, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RESULTS);
  };
  const withoutPostcode = typed.filter((word) => !(hasDigit(word) && word.length >= 4));

  for (const words of withoutPostcode.length < typed.length ? [typed, withoutPostcode] : [typed]) {
    for (let length = words.length; length > 0; length--) {
      const after = words.slice(length);
      for (const first of spellingsOf(words[0]!)) {
        const name = [first, ...words.slice(1, length)].join(' ');
        const whole = wholeNames || after.length > 0 || name.length < 2;
        findNames(whole ? `${name}\t` : name, (city, fit) => {
          if (after.every((word) => city.region.words.has(word))) consider(city, fit);
        });
      }
    }
  }
  return best.map(({ city: { name, region, lat, lng }, score }) => ({
    lat,
    lng,
    label: `${name}, ${region.label}`,
    zoom: CITY_ZOOM,
    score,
  }));
}
