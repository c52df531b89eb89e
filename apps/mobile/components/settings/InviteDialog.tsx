import { field, inviteSchema, type Role } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { useOrganization } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { sendOnline } from '@/services/saveOnline';
import { RoleField } from './RoleField';

interface InviteDialogProps {
  onClose: () => void;
}

const schemas = {
  email: inviteSchema.omit(['phone']),
  sms: inviteSchema.omit(['email']).shape({ phone: field.phone().required() }),
};

export function InviteDialog({ onClose }: InviteDialogProps): ReactElement {
  const [channel, setChannel] = useState<keyof typeof schemas>('email');
  const form = useForm({
    schema: schemas[channel],
    initial: { email: '', phone: '', role: 'specialist' as Role },
    save: (input) => sendOnline('post', '/invites', input).then(onClose),
  });
  return (
    <FormDialog title="Invitar a una persona" form={form} submitLabel="Enviar invitación" onClose={onClose}>
      {useOrganization()?.smsAvailable && (
        <ChoiceField
          label="Enviar por"
          options={optionsOf({ email: 'Correo', sms: 'SMS' })}
          value={channel}
          onChange={setChannel}
        />
      )}
      {channel === 'email' ? (
        <TextField label="Correo" kind="email" {...form.field('email')} />
      ) : (
        <TextField label="Celular" kind="phone" {...form.field('phone')} />
      )}
      <RoleField {...form.field('role')} />
    </FormDialog>
  );
}
