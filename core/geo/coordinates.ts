import type { LatLng } from '../map/schema.ts';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then minutes and seconds, which a mark or a space sets apart. */
const ANGLE = String.raw`([+-]?)\s?(${NUMBER})\s?°?(?:(?<=[°\s])\s?(${NUMBER})\s?'?(?:(?<=['\s])\s?(${NUMBER})\s?"?)?)?`;
const LETTER_FIRST = new RegExp(String.raw`^([NSEW])\s?${ANGLE}$`);
const LETTER_LAST = new RegExp(String.raw`^${ANGLE}\s?([NSEW]?)$`);
const GEO_URI = /^GEO:(?:[^?]*\?(?:.*&)?Q=)?([+-]?[\d.]+),\s?([+-]?[\d.]+)/;
const LABEL = /\b(?:LAT(?:ITUDE)?|LO?NG?(?:ITUDE)?)\b"?\s?[:=]?/g;

interface Angle {
  degrees: number;
  /** N, S, E, W or none. */
  side: string;
  /** Whether anything but spaces shows that these numbers make one angle. */
  marked: boolean;
}

function tidy(input: string): string {
  return input
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/%2C|、/g, ',')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function readAngle(text: string): Angle | null {
  const first = LETTER_FIRST.exec(text);
  const last = LETTER_LAST.exec(text);
  const [sign, ...parts] = first?.slice(2, 6) ?? last?.slice(1, 5) ?? [];
  const side = first?.[1] ?? last?.[5] ?? '';
  const numbers = parts.filter((part) => part !== undefined);
  if (numbers.length === 0 || (sign === '-' && /[NE]/.test(side))) return null;
  if (numbers.slice(0, -1).some((part) => part.includes('.'))) return null;
  const [whole = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  if (minutes >= 60 || seconds >= 60) return null;
  const size = whole + minutes / 60 + seconds / 3600;
  const marked = side !== '' || /[°.]/.test(text);
  return { degrees: sign === '-' || /[SW]/.test(side) ? 0 - size : size, side, marked };
}

function pairUp(one: Angle | null, other: Angle | null, lngFirst: boolean): LatLng | null {
  if (!one || !other || (one.side === '') !== (other.side === '')) return null;
  const [lat, lng] = lngFirst || /[EW]/.test(one.side) ? [other, one] : [one, other];
  if (/[EW]/.test(lat.side) || /[NS]/.test(lng.side)) return null;
  return Math.abs(lat.degrees) <= 90 && Math.abs(lng.degrees) <= 180
    ? { lat: lat.degrees, lng: lng.degrees }
    : null;
}

/** Every way to cut the text into two angles. With no comma between them, bare whole numbers don't count. */
function readings(text: string, lngFirst: boolean): LatLng[] {
  return [...text.matchAll(/\s?[,;/]\s?|\s|(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW+-])/g)].flatMap((gap) => {
    const one = readAngle(text.slice(0, gap.index));
    const other = readAngle(text.slice(gap.index + gap[0].length));
    const clear = /[,;/]/.test(gap[0]) || (one?.marked && other?.marked);
    return (clear && pairUp(one, other, lngFirst)) || [];
  });
}

/**
 * Takes a position as people type and paste it: decimal degrees, degrees with minutes and seconds, signs
 * or compass letters, or a geo: URI. Null for anything else, and for text that could mean two places.
 */
export function readCoordinates(input: string): LatLng | null {
  if (input.length > 200) return null;
  const whole = tidy(input);
  // Android writes a search by name as a URI for 0,0.
  if (/^GEO:0,0\?Q=[^\d+-]/.test(whole)) return null;
  const bare = (GEO_URI.exec(whole)?.slice(1).join(', ') ?? whole)
    .replace(LABEL, '')
    .replace(/^[\s([{@"]+|[\s)\]}.]+$/g, '')
    .replace(/, ?"/, ',')
    .replace(/(\d):(\d+):(?=\d)/g, "$1°$2'")
    .replace(/ +/g, ' ');
  // Where there is no decimal point, a comma between digits is a decimal comma.
  const text = bare.includes('.') ? bare : bare.replace(/(\d+),(\d+)/g, '$1.$2');
  const found = readings(text, /^\W*LO?NG?/.test(whole));
  return found.length === 1 ? found[0]! : null;
}
