import { checklistItemSchema, field } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import type { Line } from './outline';

interface LineDialogProps {
  line: Line;
  onSave: (line: Line) => void;
  onRemove?: () => void;
  onClose: () => void;
}

const headingSchema = checklistItemSchema.shape({ text: field.text().required('Escriba el nombre de la sección.') });

export function LineDialog({ line, onSave, onRemove, onClose }: LineDialogProps): ReactElement {
  const form = useForm({
    schema: line.heading ? headingSchema : checklistItemSchema,
    initial: line,
    save: async ({ text, reference }) => onSave({ ...line, text, reference: reference ?? '' }),
  });
  return (
    <FormDialog title={line.heading ? 'Sección' : 'Ítem'} form={form} submitLabel="Listo" onClose={onClose}>
      {line.heading ? (
        <TextField label="Nombre de la sección" {...form.field('text')} />
      ) : (
        <>
          <TextField
            label="Qué se verifica"
            hint="Redáctelo de modo que «Cumple» sea la respuesta segura."
            multiline
            {...form.field('text')}
          />
          <TextField label="Referencia (opcional)" placeholder="DS 594, art. 38" {...form.field('reference')} />
        </>
      )}
      {onRemove && (
        <Button
          kind="outlined"
          destructive
          icon="delete"
          label={line.heading ? 'Quitar el título' : 'Quitar el ítem'}
          onPress={onRemove}
        />
      )}
    </FormDialog>
  );
}
