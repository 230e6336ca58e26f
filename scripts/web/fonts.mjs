import { globSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIR, fromApp } from '../expo.mjs';
import { findText, listFiles, replaceHashedFile } from './files.mjs';

/** Latin with Vietnamese, Greek, Cyrillic and punctuation. A browser draws anything else in a font of its own. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2122, 0x2122],
  [0x2212, 0x2212],
];
const TEXT_FEATURES = ['ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

function textCodePoints() {
  return TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => first + step),
  );
}

/** Each icon whose name stands in quotes in the app's code, or begins as a template such as `arrow-${side}` does. */
function usedIcons() {
  const glyphs = fromApp(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
  );
  const code = globSync('**/*.{ts,tsx}', {
    cwd: APP_DIR,
    exclude: ['{node_modules,android,ios,testing}', '**/*.test.*'],
  })
    .map((file) => readFileSync(path.join(APP_DIR, file), 'utf8'))
    .join('\n');
  const quoted = new Set(code.match(/(?<=['"`])[\w-]+(?=['"`])/g));
  const starts = code.match(/(?<=`)[\w-]+-(?=\$\{)/g) ?? [];
  const isUsed = (name) => quoted.has(name) || starts.some((start) => name.startsWith(start));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => isUsed(name)));
}

/** The minified table of all 2,000 icon names. */
const ICON_TABLE = /\{123:\d+,360:\d+,[^}]+\}/;

async function shrinkIconTable(build, icons) {
  const script = await findText(build, (text) => ICON_TABLE.test(text));
  if (!script) throw new Error('The table of icon names is not in the bundle. Update ICON_TABLE.');
  await replaceHashedFile(build, script.file, script.text.replace(ICON_TABLE, JSON.stringify(icons)));
}

/** The fonts come whole, and would outweigh the app. */
export async function shrinkFonts(build) {
  const icons = usedIcons();
  await shrinkIconTable(build, icons);
  for (const file of (await listFiles(build)).filter((name) => name.endsWith('.ttf'))) {
    const [codePoints, keepFeatures] = file.includes('MaterialIcons')
      ? [Object.values(icons), []]
      : [textCodePoints(), TEXT_FEATURES];
    const font = await subsetFont(
      await readFile(path.join(build, file)),
      String.fromCodePoint(...codePoints),
      {
        targetFormat: 'woff2',
        keepFeatures,
      },
    );
    await replaceHashedFile(build, file, font, '.woff2');
  }
}
