import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The app's sandbox, in a real temporary directory. */
export class Disk {
  /** While set, a write leaves an empty file and fails. */
  full = false;
  private readonly root = mkdtempSync(join(tmpdir(), 'treile-phone-'));
  private container = join(this.root, randomUUID());

  constructor() {
    for (const directory of [this.documents, this.cache]) mkdirSync(directory, { recursive: true });
  }

  get documents() {
    return join(this.container, 'Documents');
  }

  get cache() {
    return join(this.container, 'Caches');
  }

  /** As an iOS update does: the files stay, and every absolute address to them goes stale. */
  moveDocuments() {
    const moved = join(this.root, randomUUID());
    renameSync(this.container, moved);
    this.container = moved;
  }

  emptyCache() {
    rmSync(this.cache, { recursive: true });
    mkdirSync(this.cache);
  }

  /** The names of all files in the document directory, relative to it. */
  documentNames() {
    const names = readdirSync(this.documents, { recursive: true, encoding: 'utf8' });
    return names.filter((name) => statSync(join(this.documents, name)).isFile());
  }

  holds(path: string) {
    return path.startsWith(this.container);
  }

  write(path: string, content: string | Uint8Array) {
    writeFileSync(path, this.full ? '' : content);
    if (this.full) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  /** Where pickers and the manipulator leave their results. Returns the address. */
  addToCache(content: Uint8Array, extension: string) {
    const path = join(this.cache, `${randomUUID()}.${extension}`);
    this.write(path, content);
    return pathToFileURL(path).href;
  }

  remove() {
    rmSync(this.root, { recursive: true });
  }
}
