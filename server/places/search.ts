import { metresBetween, type FoundPlace } from '@route-map/core';
import type { CityQuery } from './cities.worker.ts';
import type { StoredPlace } from './queries.ts';
import { nearnessScore, pickBest, WHOLE_NAME_SCORE, type Candidate, type PlaceQuery } from './ranking.ts';
import { hasDigit, spellingsOf } from './words.ts';

export interface PlaceSources {
  cities(query: CityQuery): Promise<Candidate[]>;
  /** Absent where the server has no extract. */
  extract?(query: PlaceQuery): Promise<StoredPlace[]>;
}

/** With its importance, an ordinary shop counts like a town of 10,000. */
const EXTRACT_SCORE = 3;
const TOWN_RADIUS_METRES = 30_000;
const LONGEST_TOWN_WORDS = 6;

/** The share of a name's words that were typed, with a bonus for all of them. */
function fitOf(name: string, typed: Set<string>): number {
  const words = name.split(' ');
  const share = words.filter((word) => typed.has(word)).length / words.length;
  return share === 1 ? WHOLE_NAME_SCORE : share * 2;
}

async function searchExtract(sources: PlaceSources, query: PlaceQuery): Promise<Candidate[]> {
  const typed = new Set(query.words.flatMap(spellingsOf));
  const found = (await sources.extract?.(query)) ?? [];
  return found.map(({ names, importance, ...place }) => {
    // A word that is in none of its names matched only its town or its kind.
    const named = query.words.filter((word) => names.some((name) => name.includes(word))).length;
    const fit = (Math.max(0, ...names.map((name) => fitOf(name, typed))) * named) / query.words.length;
    return { ...place, score: EXTRACT_SCORE + importance + fit + nearnessScore(place, query.near) };
  });
}

/** Most places in an extract don't name their town, so "Casino, 98000 Monaco" is read as "Casino" near it. */
async function searchInTown(sources: PlaceSources, { words, near }: PlaceQuery): Promise<Candidate[]> {
  for (let cut = Math.max(1, words.length - LONGEST_TOWN_WORDS); cut < words.length; cut++) {
    const [town] = await sources.cities({ words: words.slice(cut), near, wholeNames: true });
    if (!town) continue;
    const found = await searchExtract(sources, { words: words.slice(0, cut), near: town });
    const inTown = found.filter((place) => metresBetween(place, town) < TOWN_RADIUS_METRES);
    if (inTown.length > 0) return inTown;
  }
  return [];
}

async function searchEverywhere(sources: PlaceSources, query: PlaceQuery): Promise<Candidate[]> {
  if (query.words.length === 0) return [];
  const found = (await Promise.all([sources.cities(query), searchExtract(sources, query)])).flat();
  return found.length > 0 || !sources.extract ? found : searchInTown(sources, query);
}

export async function searchPlaces(sources: PlaceSources, query: PlaceQuery): Promise<FoundPlace[]> {
  const found = await searchEverywhere(sources, query);
  if (found.length > 0 || !query.words.some(hasDigit)) return pickBest(found);
  // Where a house number is not on the map, its street is the next best answer.
  const words = query.words.filter((word) => !hasDigit(word));
  return pickBest(await searchEverywhere(sources, { ...query, words }));
}
