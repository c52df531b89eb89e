import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Placeholder } from '@/components/ui/Placeholder';
import { downloadAction, shareAction, type StoredFile } from './fileActions';
import { PdfView } from './PdfView';
import { ZoomableImage } from './ZoomableImage';

interface FileDialogProps {
  file: StoredFile;
  onClose: () => void;
}

/** Shows a PDF or an image. Any other file can only be shared or downloaded. */
export function FileDialog({ file, onClose }: FileDialogProps): ReactElement {
  const isPdf = file.mime === 'application/pdf';
  const isImage = /^image\/(jpeg|png|webp|gif)$/.test(file.mime);
  return (
    <Dialog
      title={file.name}
      size={isPdf || isImage ? 'full' : 'fit'}
      onClose={onClose}
      footer={<ButtonRow actions={[downloadAction(file)]} primary={shareAction(file)} />}
    >
      {isPdf && <PdfView file={file} />}
      {isImage && <ZoomableImage fileKey={file.fileKey} label={file.name} />}
      {!isPdf && !isImage && <Placeholder icon="file" text="Este tipo de archivo se abre con otra aplicación." />}
    </Dialog>
  );
}
