import type * as Picker from 'expo-document-picker';
import type { AppProcess } from '../support/appProcess';
import type { Disk } from './disk';

/** The system's file picker. It resolves at once with `file`, or as cancelled if that is unset. */
export class DocumentPicker {
  file?: { name: string; bytes: Buffer };

  constructor(private readonly disk: Disk) {}

  module(app: AppProcess) {
    return app.bind({
      getDocumentAsync: async (): Promise<Picker.DocumentPickerResult> => {
        if (!this.file) return { canceled: true, assets: null };
        const { name, bytes } = this.file;
        const uri = this.disk.addToCache(bytes, 'bin');
        return { canceled: false, assets: [{ name, uri, size: bytes.length, lastModified: 0 }] };
      },
    } satisfies Partial<typeof Picker>);
  }
}
