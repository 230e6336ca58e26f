import type * as FileSystem from 'expo-file-system';
import type { Shelf } from './device';

const FILE_NAME = /^([\w-]+)\.(\d+)\.json$/;

/**
 * A file a key, named `<key>.<revision>.json`. On both platforms a move that overwrites first deletes its
 * target, which a crash would turn into a lost map. So a finished draft is moved to a name that is new, and
 * only then does the old file go.
 */
export function createFileShelf(
  { Directory, File, Paths }: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
  name: string,
): Shelf {
  const folder = new Directory(Paths.document, name);
  const fileOf = (key: string, revision: number): FileSystem.File =>
    new File(folder, `${key}.${revision}.json`);
  let known = new Map<string, number>();

  function scan(): Map<string, number> {
    folder.create({ idempotent: true });
    known = new Map();
    for (const file of folder.list()) {
      const [, key, revision] = FILE_NAME.exec(file.name) ?? [];
      if (key) known.set(key, Math.max(Number(revision), known.get(key) ?? 0));
    }
    return known;
  }

  function revisionOf(key: string): number {
    const revision = known.get(key);
    // A background check may have written since the last scan.
    return revision && fileOf(key, revision).exists ? revision : (scan().get(key) ?? 0);
  }

  return {
    revisions: async () => new Map(scan()),

    async read(key) {
      const revision = revisionOf(key);
      return revision ? { revision, text: await fileOf(key, revision).text() } : null;
    },

    async write(key, text, base) {
      if (revisionOf(key) !== base) return false;
      const draft = new File(folder, `${key}.draft`);
      await draft.write(text);
      await draft.move(fileOf(key, base + 1));
      known.set(key, base + 1);
      if (base) fileOf(key, base).delete();
      return true;
    },

    async remove(key) {
      for (const file of folder.list()) if (file.name.startsWith(`${key}.`)) file.delete();
    },

    onChangeElsewhere: () => () => {},
  };
}
