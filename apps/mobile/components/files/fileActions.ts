import type { Action } from '@/components/ui/Button';
import { downloadFile } from '@/services/files';
import type { OutgoingFile } from '@/services/platform';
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
