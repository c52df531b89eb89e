import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './platform';

const ROOT = 'treile';

function located(name: string): File {
  return new File(Paths.document, ROOT, name);
}

function existing(name: string): File | null {
  const file = located(name);
  return file.exists ? file : null;
}

function moveInto(name: string, source: File): void {
  const target = located(name);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  if (target.exists) target.delete();
  source.move(target);
}

export const deviceFiles: DeviceFiles = {
  // Written aside first, so that a full disk or a kill leaves the earlier content whole.
  async write(name, content) {
    const draft = located('writing');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(content);
    moveInto(name, draft);
  },
  adopt: async (name, temporaryUri) => moveInto(name, new File(temporaryUri)),
  readText: async (name) => existing(name)?.text() ?? null,
  readBytes: async (name) => existing(name)?.bytes() ?? null,
  uri: async (name) => existing(name)?.uri ?? null,
  async formPart(name) {
    const file = existing(name);
    // React Native's FormData streams a file from its address.
    return file && ({ uri: file.uri, name: file.name, type: 'application/octet-stream' } as unknown as Blob);
  },
  async list(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  remove: async (name) => existing(name)?.delete(),
};
