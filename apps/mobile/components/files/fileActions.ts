import type { Action } from '@/components/ui/Button';
import { api } from '@/services/api';
import { downloadFile } from '@/services/files';
import type { OutgoingFile } from '@/services/platform';
import { sendNow } from '@/services/queue/sender';
import { sharing } from '@/services/sharing';

export interface StoredFile {
  fileKey: string;
  name: string;
  mime: string;
}

async function fetched({ fileKey, name, mime }: StoredFile): Promise<OutgoingFile> {
  return { name, mime, bytes: await downloadFile(fileKey) };
}

export async function shareFile(file: StoredFile): Promise<void> {
  await sharing.share(await fetched(file));
}

export function shareAction(file: StoredFile): Action {
  return { label: 'Compartir', icon: 'share', onPress: () => shareFile(file) };
}

export function downloadAction(file: StoredFile): Action | undefined {
  const { download } = sharing;
  return download && { label: 'Descargar', icon: 'download', onPress: () => fetched(file).then(download) };
}

/** For a route that makes a file and answers with its key. Waiting work is sent first, so that the file has it. */
export function exportAction(path: string, body?: object, label = 'Exportar'): Action {
  return {
    label,
    icon: 'download',
    onPress: () =>
      sendNow()
        .then(() => api.post<StoredFile>(path, body))
        .then(shareFile),
  };
}
