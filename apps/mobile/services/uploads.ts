import { FILE_TOO_LARGE, limits } from '@treile/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Failure } from './errors';
import { uploadFile } from './files';
import { recordDismissal } from './presentation';

export interface PickedFile {
  name: string;
  /** Needs a connection. Resolves to the file's key. */
  upload: (onProgress: (share: number) => void) => Promise<string>;
}

export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  recordDismissal('picker');
  return (assets ?? []).map(({ uri, name, size = 0, file }) => ({
    name,
    async upload(onProgress) {
      if (size > limits.fileBytes) throw new Failure(FILE_TOO_LARGE);
      const part = file ?? ({ uri, name: 'archivo', type: 'application/octet-stream' } as unknown as Blob);
      // The name goes in a field of its own, since React Native mangles accents in a part's file name.
      return uploadFile(
        part,
        { name: name.slice(-limits.nameLength) },
        { onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
      );
    },
  }));
}
