import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { setHandOver } from '@/services/session';
import type { HandOver } from '@/stores/session';

interface HandOverDialogProps extends Omit<HandOver, 'pin'> {
  onClose: () => void;
}

export const pinSchema = object({
  pin: string()
    .required('Escriba los 4 dígitos.')
    .matches(/^\d{4}$/, 'Escriba los 4 dígitos.'),
});

export function HandOverDialog({ onClose, ...handOver }: HandOverDialogProps): ReactElement {
  const form = useForm({
    schema: pinSchema,
    initial: { pin: '' },
    save: ({ pin }) => setHandOver({ ...handOver, pin }).then(onClose),
  });
  return (
    <FormDialog title="Pasar el teléfono" form={{ ...form, dirty: false }} submitLabel="Comenzar" onClose={onClose}>
      <AppText>
        Cada persona toca su nombre y firma, con o sin señal. Nadie puede ver el resto de Treile hasta que usted escriba
        esta clave.
      </AppText>
      <TextField
        label="Invente una clave de 4 dígitos"
        kind="number"
        maxLength={4}
        autoComplete="off"
        {...form.field('pin')}
      />
    </FormDialog>
  );
}
