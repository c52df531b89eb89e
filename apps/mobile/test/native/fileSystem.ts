import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Expo from 'expo-file-system';
import type { AppProcess } from '../support/appProcess';
import { codedError } from './codedError';
import type { Disk } from './disk';

type FileCalls = 'uri' | 'name' | 'exists' | 'size' | 'create' | 'write' | 'text' | 'bytes' | 'delete';

/** Like the real one, it makes no missing parent, replaces nothing unasked, and cannot delete what is not there. */
export function fileSystemModule(app: AppProcess, disk: Disk) {
  const { read } = app.bind({ read: async (path: string) => fs.readFileSync(path) });

  function writable(path: string) {
    if (!app.alive || !disk.holds(path)) throw codedError('ERR_INVALID_PERMISSION', `Cannot write to ${path}`);
    return path;
  }

  function vacant(path: string) {
    if (fs.existsSync(path)) throw codedError('ERR_FILE_ALREADY_EXISTS', `${path} already exists`);
    return writable(path);
  }

  abstract class Entry {
    path: string;

    constructor(base: string | Entry, ...names: string[]) {
      this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
    }
    get uri(): string {
      return pathToFileURL(this instanceof Directory ? join(this.path, '/') : this.path).href;
    }
    get name() {
      return basename(this.path);
    }
    get exists(): boolean {
      return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory() === this instanceof Directory;
    }
    get parentDirectory(): Directory {
      return directoryAt(dirname(this.path));
    }
    delete() {
      fs.rmSync(writable(this.path), { recursive: true });
    }
    copy(target: Entry) {
      fs.copyFileSync(this.path, this.placeIn(target));
    }
    move(target: Entry) {
      const path = this.placeIn(target);
      fs.renameSync(writable(this.path), path);
      this.path = path;
    }
    placeIn(target: Entry): string {
      return vacant(target instanceof Directory ? join(target.path, this.name) : target.path);
    }
    makeRoom({ intermediates, overwrite }: Expo.FileCreateOptions) {
      if (overwrite && this.exists) this.delete();
      if (intermediates) fs.mkdirSync(writable(dirname(this.path)), { recursive: true });
      return vacant(this.path);
    }
  }

  class File extends Entry implements Pick<Expo.File, FileCalls> {
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }
    create(options: Expo.FileCreateOptions = {}) {
      fs.writeFileSync(this.makeRoom(options), '');
    }
    write(content: string | Uint8Array) {
      disk.write(writable(this.path), content);
    }
    async text() {
      return (await read(this.path)).toString();
    }
    async bytes() {
      return new Uint8Array(await read(this.path));
    }
  }

  class Directory extends Entry {
    create(options: Expo.DirectoryCreateOptions = {}) {
      if (!(options.idempotent && this.exists)) fs.mkdirSync(this.makeRoom(options));
    }
    list(): Entry[] {
      const entries = fs.readdirSync(this.path, { withFileTypes: true });
      return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
  }

  const directoryAt = (path: string) => new Directory(pathToFileURL(path).href);
  return { File, Directory, Paths: { document: directoryAt(disk.documents), cache: directoryAt(disk.cache) } };
}
