import {
  addDays,
  chileInstant,
  describeSeat,
  meetingFormSchema,
  meetingStateLabels,
  type Committee,
  type Meeting,
} from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChecksField } from '@/components/ui/ChecksField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { InstantField } from '@/components/ui/InstantField';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { now, today } from '@/services/clock';
import { createOrEdit } from '@/services/saveOnline';

interface MeetingDialogProps {
  committee: Committee;
  meeting?: Meeting;
  onClose: () => void;
}

const schema = meetingFormSchema.test('held-in-past', ({ state, scheduledAt }, context) => {
  const isHeldInFuture = state === 'held' && scheduledAt > now();
  return (
    !isHeldInFuture ||
    context.createError({ path: 'scheduledAt', message: 'Una reunión realizada no puede tener fecha futura.' })
  );
});

export function MeetingDialog({ committee, meeting, onClose }: MeetingDialogProps): ReactElement {
  const blank = {
    scheduledAt: chileInstant(addDays(today(), 7), '10:00'),
    place: committee.meetings[0]?.place,
    state: 'scheduled',
  };
  const form = useForm({
    schema,
    initial: {
      ...textValues(meeting ?? blank, ['scheduledAt', 'place', 'agenda', 'state']),
      attendeeIds: meeting?.attendeeIds ?? [],
    },
    async save(input) {
      const { id } = await createOrEdit('meetings', meeting?.id, { ...input, committeeId: committee.id });
      onClose();
      if (!meeting) router.push(`/meetings/${id}`);
    },
  });
  const titularIds = committee.members.filter(({ kind }) => kind === 'titular').map(({ id }) => id);
  const members = committee.members.map((member) => ({
    value: member.id,
    label: member.name,
    detail: describeSeat(member),
  }));
  return (
    <FormDialog title={meeting ? 'Reunión' : 'Citar a reunión'} form={form} onClose={onClose}>
      {meeting && (
        <ChoiceField<string> label="Estado" options={optionsOf(meetingStateLabels)} {...form.field('state')} />
      )}
      {form.values.state === 'held' && (
        <>
          <Button
            kind="outlined"
            icon="check"
            label="Marcar a los titulares"
            onPress={() => form.set({ attendeeIds: titularIds })}
          />
          <ChecksField label="Asistieron" options={members} {...form.field('attendeeIds')} />
        </>
      )}
      <InstantField label="Fecha" {...form.field('scheduledAt')} />
      <TextField label="Lugar" {...form.field('place')} />
      <TextField
        label="Tabla"
        multiline
        hint="Los integrantes con correo reciben la citación, y cada cambio, con un archivo de calendario."
        {...form.field('agenda')}
      />
    </FormDialog>
  );
}
