import { counted, parsePastedChecklist } from '@treile/domain';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { toLines, type Line } from './outline';

interface PasteLinesDialogProps {
  onAdd: (lines: Line[]) => void;
  onClose: () => void;
}

const schema = object({ pasted: string().trim().required('Pegue o escriba al menos una línea.') });

export function PasteLinesDialog({ onAdd, onClose }: PasteLinesDialogProps): ReactElement {
  const form = useForm({
    schema,
    initial: { pasted: '' },
    save: async ({ pasted }) => onAdd(toLines(parsePastedChecklist(pasted))),
  });
  return (
    <FormDialog
      title="Pegar una lista"
      form={form}
      submitLabel={`Agregar ${counted(parsePastedChecklist(form.values.pasted).length, 'ítem')}`}
      onClose={onClose}
    >
      <TextField
        label="Un ítem por línea"
        hint="Una línea que termina en dos puntos abre una sección. Si copia dos columnas de Excel, la segunda es la referencia."
        multiline
        {...form.field('pasted')}
      />
    </FormDialog>
  );
}
