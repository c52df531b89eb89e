import { counted, describeUpload } from '@treile/domain';
import { useEffect, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import type { Place } from '@/hooks/documents';
import { Failure, messageOf } from '@/services/errors';
import { saveOnline } from '@/services/saveOnline';
import { toast } from '@/services/toast';
import type { PickedFile } from '@/services/uploads';

interface UploadDialogProps {
  files: PickedFile[];
  /** A folder for new documents, or the document that gets a new version. */
  target: Place | { documentId: string };
  onClose: () => void;
}

const DONE = 1;

/** Uploads one file after another. One that fails stops none of the rest, and can be tried again. */
export function UploadDialog({ files, target, onClose }: UploadDialogProps): ReactElement {
  // Each file's progress, or why it failed.
  const [states, setStates] = useState<Record<number, number | string>>({});
  const [stopped, setStopped] = useState(false);
  const path = 'documentId' in target ? `/documents/${target.documentId}/versions` : '/documents';

  async function uploadMissing(): Promise<void> {
    let failures = 0;
    for (const [index, file] of files.entries()) {
      if (states[index] === DONE) continue;
      const show = (state: number | string): void => setStates((all) => ({ ...all, [index]: state }));
      try {
        await saveOnline('documents', 'post', path, {
          ...describeUpload(file.name),
          ...target,
          fileKey: await file.upload((share) => show(share * 0.95)),
        });
        show(DONE);
      } catch (error) {
        failures += 1;
        show(messageOf(error));
      }
    }
    setStopped(true);
    if (failures > 0)
      return toast.failure(new Failure(`${counted(failures, 'archivo no se subió', 'archivos no se subieron')}.`));
    toast.success(`${counted(files.length, 'archivo subido', 'archivos subidos')}.`);
    onClose();
  }
  const start = useLatestCallback(uploadMissing);
  useEffect(() => void start(), [start]);

  return (
    <Dialog
      title={`Subiendo ${counted(files.length, 'archivo')}`}
      onClose={onClose}
      footer={stopped && <Button label="Reintentar" onPress={uploadMissing} />}
    >
      {files.map(({ name }, index) => {
        const state = states[index] ?? 0;
        return (
          <Column key={index} gap={4}>
            <AppText>{name}</AppText>
            {typeof state === 'string' ? (
              <Notice tone="danger" text={state} />
            ) : (
              <Progress label={name} value={state} tone={state === DONE ? 'success' : 'info'} />
            )}
          </Column>
        );
      })}
    </Dialog>
  );
}
