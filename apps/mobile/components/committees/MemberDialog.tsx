import {
  listVacantSeats,
  memberFormSchema,
  officeLabels,
  seatLabels,
  sideLabels,
  type Committee,
  type CommitteeMember,
} from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { workerOptions } from '@/components/workers/workerOptions';
import { useActivePeople } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { useRoster } from '@/hooks/workers';
import { sendOnline } from '@/services/saveOnline';

interface MemberDialogProps {
  committee: Committee;
  member?: CommitteeMember;
  onClose: () => void;
}

export function MemberDialog({ committee, member, onClose }: MemberDialogProps): ReactElement {
  const path = `/committee-members/${member?.id ?? ''}`;
  const form = useForm({
    schema: memberFormSchema,
    initial: textValues(member ?? listVacantSeats(committee.members)[0] ?? { side: 'worker', kind: 'alternate' }, [
      'workerId',
      'userId',
      'side',
      'kind',
      'office',
    ]),
    save: (input) => sendOnline(member ? 'patch' : 'post', path, { ...input, committeeId: committee.id }).then(onClose),
  });
  return (
    <FormDialog title={member?.name ?? 'Nuevo integrante'} form={form} onClose={onClose}>
      <SearchSelectField
        label="Persona de la nómina"
        options={workerOptions(useRoster(), 'No está en la nómina')}
        {...form.field('workerId')}
      />
      <SearchSelectField
        label="Usuario de Treile"
        hint="Con un usuario, ve las reuniones y actas de este comité."
        options={[{ value: '', label: 'No tiene usuario' }, ...namedOptions(useActivePeople())]}
        {...form.field('userId')}
      />
      <ChoiceField<string> label="Representa a" options={optionsOf(sideLabels)} {...form.field('side')} />
      <ChoiceField<string> label="Calidad" options={optionsOf(seatLabels)} {...form.field('kind')} />
      <ChoiceField<string>
        label="Cargo en el comité"
        options={optionsOf({ '': 'Ninguno', ...officeLabels })}
        {...form.field('office')}
      />
      {member && (
        <Button
          kind="outlined"
          destructive
          label="Quitar del comité"
          onPress={() => sendOnline('delete', path).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
