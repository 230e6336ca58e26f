import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const BUILT_WEB_APP = fileURLToPath(new URL('../dist/web', import.meta.url));
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const hasProtocol = (text: string, protocol: RegExp): boolean =>
  protocol.test(URL.parse(text)?.protocol ?? '');
export const isWebUrl = (text: string): boolean => hasProtocol(text, /^https?:$/);
const isFile = (path: string, ending: string): boolean =>
  path.toLowerCase().endsWith(ending) && statSync(path, { throwIfNoEntry: false })?.isFile() === true;
const isRange = (text: string): boolean =>
  NAMED_RANGES.includes(text) ||
  ipaddr.IPv4.isValidFourPartDecimal(text) ||
  ipaddr.IPv6.isValid(text) ||
  ipaddr.isValidCIDR(text);

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).pipe(z.int({ error, abort: true }).min(min, error).max(max, error));
}

const limit = (standard: number, meaning: string): z.ZodType<number> =>
  wholeNumber(1, 1_000_000_000).default(standard).describe(meaning);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on. 0.0.0.0 lets other devices in'),
  PORT: wholeNumber(0, 65535).default(3000).describe('Port to listen on. 0 takes any free one'),
  DATA_DIR: z.string().default('./data').describe('Folder of the embedded database. memory:// keeps nothing'),
  DATABASE_URL: z
    .string()
    .refine((url) => /^postgres(ql)?:\/\//.test(url), 'expected postgres://user:password@host/database')
    .optional()
    .describe('A PostgreSQL server to use instead of the embedded database'),
  PUBLIC_URL: z
    .string()
    .refine(
      (url) => isWebUrl(url) && new URL(url).href === `${new URL(url).origin}/`,
      'expected an address with no path, such as https://maps.example.org',
    )
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('Start of share links. Without it, the address that the maker used'),
  TRUST_PROXY: z
    .string()
    .transform((text) => (text === 'true' ? 'loopback' : text))
    .transform((text) => (['off', 'false'].includes(text) ? [] : text.split(',').map((part) => part.trim())))
    .refine(
      (ranges) => ranges.every(isRange),
      'expected off, loopback, or addresses and ranges like 10.0.0.0/8',
    )
    .optional()
    .describe('Proxies whose X-Forwarded headers count: loopback, or addresses and ranges with commas'),
  STREET_MAP: z
    .string()
    .refine((map) => isWebUrl(map) || isFile(map, '.pmtiles'), 'expected an existing .pmtiles file or a URL')
    .transform((map) => (isWebUrl(map) ? map : resolve(map)))
    .optional()
    .describe('Streets for the browser: an OpenMapTiles .pmtiles file, or the URL of a MapLibre style'),
  PLACES: z
    .string()
    .refine((path) => isFile(path, '.pbf'), 'expected an existing .osm.pbf file')
    .transform((path) => resolve(path))
    .optional()
    .describe('An .osm.pbf extract whose addresses and places become searchable'),
  WEB_DIR: z
    .string()
    .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), 'expected an existing folder')
    .transform((path) => resolve(path))
    .default(BUILT_WEB_APP)
    .describe('Folder of the built browser app'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'expected info, warn, error or silent')
    .default('info')
    .describe('info (a line for each request), warn, error or silent'),
  MAX_BODY_KB: limit(512, 'Size of a request body'),
  MAX_SOCKET_MESSAGE_KB: limit(4, 'Size of a socket message from a client'),
  MAX_SOCKET_BACKLOG_KB: limit(1024, 'Unsent events for one connection, before it is dropped'),
  USER_GUESSES_PER_MINUTE: limit(10, 'Different unknown codes tried by one user'),
  ADDRESS_GUESSES_PER_MINUTE: limit(300, 'Different unknown codes tried from one address'),
  ADDRESS_NEW_USERS_PER_HOUR: limit(5000, 'New users from one address'),
  USER_UPLOADS_PER_MINUTE: limit(60, 'Uploads by one user'),
  ADDRESS_UPLOADS_PER_MINUTE: limit(600, 'Uploads from one address'),
  MAX_USER_MAPS: limit(500, 'Uploaded maps held by one user'),
  MAX_USER_SUBSCRIPTIONS: limit(1000, 'Received maps held by one user'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Names each wrong setting, and never its value, which may hold a password. An empty one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return data;
}

export function describeSettings(): string {
  const defaults = readSettings({});
  return Object.entries(settingsSchema.shape)
    .map(([name, { description }]) => {
      const standard = defaults[name as keyof Settings];
      return `  ${name}${standard === undefined ? '' : `=${standard}`}\n      ${description}`;
    })
    .join('\n');
}
