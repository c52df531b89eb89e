import { trainingFormSchema, trainingKindLabels, type TrainingSession } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { CrewField } from '@/components/workers/CrewField';
import { useUser } from '@/hooks/account';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { today } from '@/services/clock';
import { enqueue } from '@/services/queue/enqueue';

interface TrainingDialogProps {
  session?: TrainingSession;
  /** Someone has signed, so only the list of people can change. */
  peopleOnly?: boolean;
  onClose: () => void;
}

export function TrainingDialog({ session, peopleOnly, onClose }: TrainingDialogProps): ReactElement {
  const companyId = useCompanyId();
  const blank = { kind: 'talk', instructor: useUser().name, date: today(), siteId: useUsualSiteId() };
  const [listed] = useState(session?.attendeeIds ?? []);
  const form = useForm({
    schema: trainingFormSchema,
    draft: session ? undefined : `training/${companyId}`,
    initial: {
      ...textValues(session ?? blank, ['topic', 'kind', 'instructor', 'date', 'siteId']),
      hours: String(session?.hours ?? 1).replace('.', ','),
      attendeeIds: listed,
    },
    async save({ attendeeIds = [], ...facts }) {
      const target = { recordId: session?.id ?? randomUUID(), label: facts.topic };
      const people = {
        addIds: attendeeIds.filter((id) => !listed.includes(id)),
        removeIds: listed.filter((id) => !attendeeIds.includes(id)),
      };
      if (session) await enqueue('training_session.edit', target, { ...(!peopleOnly && facts), ...people });
      else await enqueue('training_session.create', target, { ...facts, id: target.recordId, companyId, attendeeIds });
      onClose();
      if (!session) router.push(`/training-sessions/${target.recordId}`);
    },
  });
  return (
    <FormDialog title={session ? 'Editar la capacitación' : 'Nueva capacitación'} form={form} onClose={onClose}>
      {peopleOnly ? (
        <Notice icon="lock" text="Ya hay firmas. Puede sumar personas, o quitar a quienes no han firmado." />
      ) : (
        <>
          <TextField label="Tema" {...form.field('topic')} />
          <SelectField<string> label="Tipo" options={optionsOf(trainingKindLabels)} {...form.field('kind')} />
          <DateField label="Fecha" {...form.field('date')} />
          <TextField
            label="Duración en horas"
            kind="decimal"
            hint="Un cuarto de hora es 0,25."
            {...form.field('hours')}
          />
          <TextField label="Dictada por" kind="name" {...form.field('instructor')} />
          <SiteField none="Otro lugar" {...form.field('siteId')} />
        </>
      )}
      <CrewField label="Asistentes" {...form.field('attendeeIds')} />
    </FormDialog>
  );
}
