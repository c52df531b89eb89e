import { approverSchema, type WorkProgramme } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';

interface ProgrammeDialogProps {
  /** A draft whose approver changes, or the matrix to draft one from. */
  from: Partial<WorkProgramme>;
  onClose: () => void;
}

export function ProgrammeDialog({ from, onClose }: ProgrammeDialogProps): ReactElement {
  const form = useForm({
    schema: approverSchema,
    initial: textValues(from, ['approverName', 'approverEmail', 'approverRut']),
    async save(approver): Promise<void> {
      const { id } = await createOrEdit('work-programmes', from.id, { ...approver, matrixId: from.matrixId });
      onClose();
      if (!from.id) router.push(`/work-programmes/${id}`);
    },
  });
  return (
    <FormDialog title="Quién aprueba el programa" form={form} onClose={onClose}>
      <TextField label="Representante legal" kind="name" {...form.field('approverName')} />
      <TextField
        label="Correo"
        kind="email"
        hint="Ahí recibe el enlace para firmar. No necesita cuenta."
        {...form.field('approverEmail')}
      />
      <TextField
        label="RUT"
        kind="rut"
        hint="Opcional. Si lo indica, solo podrá firmar con ese RUT."
        {...form.field('approverRut')}
      />
    </FormDialog>
  );
}
