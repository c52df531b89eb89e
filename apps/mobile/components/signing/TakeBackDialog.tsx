import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { askToSignOut } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { Failure } from '@/services/errors';
import { setHandOver } from '@/services/session';
import { useConnection } from '@/stores/connection';
import { pinSchema } from './HandOverDialog';

interface TakeBackDialogProps {
  pin: string;
  onClose: () => void;
}

export function TakeBackDialog({ pin, onClose }: TakeBackDialogProps): ReactElement {
  // With no signal, a sign-out would lock the owner out too.
  const online = useConnection((state) => state.online);
  const form = useForm({
    schema: pinSchema,
    initial: { pin: '' },
    async save(typed) {
      if (typed.pin !== pin) throw new Failure('La clave no coincide.');
      await setHandOver(null);
    },
  });
  return (
    <FormDialog title="Volver a Treile" form={{ ...form, dirty: false }} submitLabel="Desbloquear" onClose={onClose}>
      <TextField
        label="Clave de 4 dígitos"
        kind="number"
        secureTextEntry
        maxLength={4}
        autoComplete="off"
        {...form.field('pin')}
      />
      {online && <Button kind="plain" label="Olvidé la clave: ingresar con mi contraseña" onPress={askToSignOut} />}
    </FormDialog>
  );
}
