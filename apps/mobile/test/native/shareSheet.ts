import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type * as Sharing from 'expo-sharing';
import type { AppProcess } from '../support/appProcess';

export class ShareSheet {
  readonly files: { name: string; mimeType?: string; bytes: Buffer }[] = [];
  /** The user picks an app and then backs out of it, after which iOS never settles the call. */
  abandoned = false;

  module(app: AppProcess) {
    return app.bind({
      isAvailableAsync: async () => true,
      shareAsync: async (uri, options) => {
        const path = fileURLToPath(uri);
        this.files.push({ name: basename(path), mimeType: options?.mimeType, bytes: readFileSync(path) });
        if (this.abandoned && process.env.EXPO_OS === 'ios') await new Promise(() => undefined);
      },
    } satisfies Partial<typeof Sharing>);
  }
}
