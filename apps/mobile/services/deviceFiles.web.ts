import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DeviceFiles } from './platform';

const store = createStore('treile', 'files');
const objectUrls = new Map<string, string>();

const read = (name: string): Promise<Blob | undefined> => get<Blob>(name, store);

export const deviceFiles: DeviceFiles = {
  write: (name, content) => set(name, new Blob([content]), store),
  async adopt(name, temporaryUri) {
    await set(name, await (await fetch(temporaryUri)).blob(), store);
    URL.revokeObjectURL(temporaryUri);
  },
  readText: async (name) => (await read(name))?.text() ?? null,
  async readBytes(name) {
    const blob = await read(name);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async uri(name) {
    const blob = await read(name);
    if (!blob) return null;
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },
  formPart: async (name) => (await read(name)) ?? null,
  async list(folder) {
    const names = await keys<string>(store);
    return names.filter((name) => name.startsWith(`${folder}/`)).map((name) => name.slice(folder.length + 1));
  },
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
