import { moveFolderSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import type { Place } from '@/hooks/documents';
import { useForm } from '@/hooks/form';
import { sendOnline } from '@/services/saveOnline';

interface FolderDialogProps {
  place: Place;
  renaming: boolean;
  onDone: (place: Place) => void;
  onClose: () => void;
}

export function FolderDialog({
  place: { companyId, folder },
  renaming,
  onDone,
  onClose,
}: FolderDialogProps): ReactElement {
  const form = useForm({
    schema: moveFolderSchema.pick(['to']),
    initial: { to: renaming ? folder : '' },
    async save({ to }) {
      if (renaming) await sendOnline('post', '/documents/move-folder', { companyId, from: folder, to });
      onClose();
      onDone({ companyId, folder: renaming || !folder ? to : `${folder}/${to}` });
    },
  });
  return (
    <FormDialog title={renaming ? 'Renombrar o mover la carpeta' : 'Nueva carpeta'} form={form} onClose={onClose}>
      <TextField
        label="Nombre"
        hint={renaming ? 'Use / para ponerla dentro de otra.' : 'Quedará creada al subirle un documento.'}
        {...form.field('to')}
      />
    </FormDialog>
  );
}
