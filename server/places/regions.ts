import type { City } from '../geodata/cities.ts';
import { wordsOf } from './words.ts';

/** The states are spelled out because so many American towns share a name. */
const US_STATES = new Map(
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,DE Delaware,
  DC District of Columbia,FL Florida,GA Georgia,HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,
  KY Kentucky,LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,
  MO Missouri,MT Montana,NE Nebraska,NV Nevada,NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,
  NC North Carolina,ND North Dakota,OH Ohio,OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,
  SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,WA Washington,
  WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((entry) => [entry.slice(0, 2), entry.slice(3)]),
);
const ALSO_CALLED: Record<string, string> = { US: 'USA', GB: 'UK England Scotland Wales', TR: 'Turkey' };

export interface Region {
  label: string;
  /** What may follow a city's name in a search. */
  words: Set<string>;
}

const known = new Map<string, Region>();

function countryName(country: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country) ?? country;
}

export function regionOf({ country, region }: Pick<City, 'country' | 'region'>): Region {
  const state = country === 'US' ? US_STATES.get(region) : undefined;
  const key = state ?? country;
  if (!known.has(key)) {
    const label = [state, countryName(country, 'en')].filter(Boolean).join(', ');
    const ownName = countryName(country, new Intl.Locale('und', { region: country }).maximize().language);
    const names = [label, ownName, country, ALSO_CALLED[country], state && region];
    known.set(key, { label, words: new Set(wordsOf(names.join(' '))) });
  }
  return known.get(key)!;
}
