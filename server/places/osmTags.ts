import type { LatLng } from '@route-map/core';
import type { SearchablePlace } from './terms.ts';
import { wordsOf } from './words.ts';

export type Tags = Record<string, string | undefined>;

export interface OsmPlace extends SearchablePlace {
  label: string;
  /** The same for copies of one place, and for neighbouring pieces of one street. */
  key: string;
}

const NAME_TAG = /^((alt|short|official|loc|int)_)?name(:[a-z]{2,3}([-_][A-Za-z]+)?)?$/;
/** The first of these tags that a place has says what it is. */
const KIND_TAGS = [
  'place',
  'tourism',
  'amenity',
  'shop',
  'leisure',
  'railway',
  'highway',
  'historic',
  'natural',
  'aeroway',
  'office',
];
/** Stops and signposts borrow the name of what they lead to. */
const BORROWS_NAME =
  /^(bus_stop|tram_stop|platform|stop|stop_position|subway_entrance|information|parking|parking_entrance|bicycle_rental|taxi|elevator|charging_station)$/;
const LANDMARK =
  /^(city|town|village|suburb|station|aerodrome|museum|attraction|stadium|hospital|university|zoo)$/;

/** Bus lines, borders and the like have names, but are in no one place. */
export function isFindable(tags: Tags): boolean {
  const sprawls = tags.route ?? tags.route_master ?? (tags.boundary === 'administrative' || undefined);
  return !sprawls && Boolean(tags.name ?? tags['addr:housenumber']);
}

function kindOf(tags: Tags): string | undefined {
  const tag = KIND_TAGS.find((name) => tags[name] && tags[name] !== 'yes');
  return tag ? tags[tag] : tags.public_transport;
}

function importanceOf(tags: Tags, kind = ''): number {
  if (BORROWS_NAME.test(kind)) return 0;
  return 1 + (LANDMARK.test(kind) ? 0.5 : 0) + ((tags.wikidata ?? tags.wikipedia) ? 0.5 : 0);
}

const joined = (parts: (string | undefined)[], gap: string): string => parts.filter(Boolean).join(gap);

/** What one OpenStreetMap element adds to the search: a named place or street, an address, or both. */
export function placesOf(tags: Tags, at: LatLng, isLine: boolean): OsmPlace[] {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const address = street && joined([tags['addr:housenumber'], street], ' ');
  const town = tags['addr:city'];
  const area = wordsOf(joined([tags['addr:postcode'], town], ' '));
  const keyOf = (label: string, size: number): string =>
    `${Math.round(at.lat / size)} ${Math.round(at.lng / size)} ${label}`;
  const found: OsmPlace[] = [];

  if (tags.name) {
    const isStreet = isLine && tags.highway !== undefined;
    const kind = isStreet ? undefined : kindOf(tags);
    const label = joined(
      [kind ? `${tags.name} (${kind.replaceAll('_', ' ')})` : tags.name, address, town],
      ', ',
    );
    const names = Object.entries(tags).flatMap(([tag, value]) =>
      NAME_TAG.test(tag) ? value!.split(';') : [],
    );
    found.push({
      ...at,
      label,
      key: keyOf(label, isStreet ? 0.02 : 0.001),
      isAddress: false,
      importance: importanceOf(tags, kind),
      names: [...new Set(names)].map(wordsOf),
      context: [...area, ...wordsOf(kind ?? '')],
    });
  }
  if (address && tags['addr:housenumber']) {
    found.push({
      ...at,
      label: joined([address, town], ', '),
      key: keyOf(address, 0.002),
      isAddress: true,
      importance: 1,
      names: [wordsOf(address)],
      context: area,
    });
  }
  return found;
}
