import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { downloadAction, shareAction, type StoredFile } from './fileActions';
import { PdfView } from './PdfView';

interface PdfDialogProps {
  file: StoredFile;
  onClose: () => void;
}

export function PdfDialog({ file, onClose }: PdfDialogProps): ReactElement {
  return (
    <Dialog
      title={file.name}
      size="full"
      onClose={onClose}
      footer={<ButtonRow actions={[downloadAction(file)]} primary={shareAction(file)} />}
    >
      <PdfView file={file} />
    </Dialog>
  );
}
