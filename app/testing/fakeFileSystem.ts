/** One run of the app. Once it has ended, nothing that it left under way reaches the phone's storage. */
export interface Run {
  alive: boolean;
}

/** Waits as a native call would. In a run that has ended, for ever. */
export function nativeCall(run: Run) {
  return new Promise<void>((resolve) => setImmediate(() => run.alive && resolve()));
}

export class FakeDisk {
  /** By path, such as `own-maps/<id>.3.json`. */
  files = new Map<string, string>();
  folders = new Set<string>();
  /** The paths that have been read. */
  reads: string[] = [];
  /** So many of the next writes stop halfway, as on a full disk. */
  failingWrites = 0;
  /** Called after each change, so that a test can look at every state that a crash could leave. */
  onStep = () => {};
}

/**
 * The part of expo-file-system that the app uses, as its native code behaves on both platforms: a write empties
 * the file first, and a move refuses an existing target or, told to overwrite, deletes it in a step of its own.
 */
export function fakeFileSystem(disk: FakeDisk, run: Run) {
  function step(change: () => unknown) {
    if (!run.alive) return;
    change();
    disk.onStep();
  }

  class Entry {
    path: string;
    constructor(...parts: (Entry | string)[]) {
      this.path = parts
        .map((part) => (typeof part === 'string' ? part : part.path))
        .filter(Boolean)
        .join('/');
    }
    get uri() {
      return this.path;
    }
    get name() {
      return this.path.slice(this.path.lastIndexOf('/') + 1);
    }
  }

  class File extends Entry {
    get exists() {
      return disk.files.has(this.path);
    }
    require() {
      if (!this.exists) throw new Error(`No such file: ${this.path}`);
      return disk.files.get(this.path)!;
    }
    async text() {
      await nativeCall(run);
      disk.reads.push(this.path);
      return this.require();
    }
    async write(text: string) {
      await nativeCall(run);
      if (!disk.folders.has(this.path.slice(0, -this.name.length - 1))) throw new Error('No such folder');
      step(() => disk.files.set(this.path, text.slice(0, text.length / 2)));
      if (disk.failingWrites > 0) {
        disk.failingWrites -= 1;
        throw new Error('ENOSPC (No space left on device)');
      }
      step(() => disk.files.set(this.path, text));
    }
    async move(target: File, { overwrite = false } = {}) {
      await nativeCall(run);
      const text = this.require();
      if (target.exists && !overwrite) throw new Error('Destination already exists');
      if (target.exists) target.delete();
      step(() => disk.files.set(target.path, text).delete(this.path));
      this.path = target.path;
    }
    delete() {
      this.require();
      step(() => disk.files.delete(this.path));
    }
  }

  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (disk.folders.has(this.path) && !idempotent) throw new Error('The folder already exists');
      disk.folders.add(this.path);
    }
    list() {
      if (!disk.folders.has(this.path)) throw new Error('No such folder');
      return [...disk.files.keys()]
        .filter((path) => path.startsWith(`${this.path}/`))
        .map((path) => new File(path));
    }
  }

  return { File, Directory, Paths: { document: new Directory(), cache: new Directory('cache') } };
}
