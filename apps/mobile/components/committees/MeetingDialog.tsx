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
import { ChecksField } from '@/components/ui/ChecksField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { InstantField } from '@/components/ui/InstantField';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { today } from '@/services/clock';
import { createOrEdit } from '@/services/saveOnline';

interface MeetingDialogProps {
  committee: Committee;
  meeting?: Meeting;
  onClose: () => void;
}

export function MeetingDialog({ committee, meeting, onClose }: MeetingDialogProps): ReactElement {
  const blank = {
    scheduledAt: chileInstant(addDays(today(), 7), '10:00'),
    place: committee.meetings[0]?.place,
    state: 'scheduled',
  };
  const form = useForm({
    schema: meetingFormSchema,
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
        <ChecksField label="Asistieron" options={members} {...form.field('attendeeIds')} />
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
