import { can, frequencyLabels, scheduleFormSchema, type InspectionSchedule } from '@treile/domain';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/hooks/account';
import { useTemplates } from '@/hooks/checklists';
import { useActivePeople, useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { today } from '@/services/clock';
import { confirm } from '@/services/confirm';
import { archiveOnline, createOrEdit } from '@/services/saveOnline';
import { useInspectAction } from './useInspectAction';

interface ScheduleDialogProps {
  schedule?: InspectionSchedule;
  onClose: () => void;
}

const endQuestion = {
  title: '¿Terminar esta programación?',
  message: 'Dejará de aparecer como pendiente. Las auditorías ya hechas se conservan.',
  accept: 'Sí, terminar',
  destructive: true,
};

export function ScheduleDialog({ schedule, onClose }: ScheduleDialogProps): ReactElement {
  const companyId = useCompanyId();
  const actionFor = useInspectAction();
  const blank = {
    templateId: '',
    siteId: useUsualSiteId(),
    ownerId: useUser().id,
    subject: '',
    frequency: 'monthly' as const,
  };
  const form = useForm({
    schema: scheduleFormSchema,
    initial: { ...blank, ...schedule, startsOn: schedule?.dueOn ?? today() },
    save: (input) => createOrEdit('inspection-schedules', schedule?.id, { ...input, companyId }).then(onClose),
  });
  const auditors = useActivePeople().filter(({ role }) => can(role, 'audits.edit'));
  const inspect = schedule && actionFor(schedule);
  const end = async (id: string): Promise<void> => {
    if (await confirm(endQuestion)) await archiveOnline('inspection-schedules', id, true).then(onClose);
  };
  return (
    <FormDialog title={schedule ? 'Inspección programada' : 'Programar una inspección'} form={form} onClose={onClose}>
      {schedule && (
        <ButtonRow
          actions={[
            inspect && { ...inspect, onPress: () => Promise.resolve(inspect.onPress()).then(onClose) },
            { label: 'Terminar', destructive: true, onPress: () => end(schedule.id) },
          ]}
        />
      )}
      <SearchSelectField
        label="Lista de verificación"
        options={namedOptions(useTemplates())}
        {...form.field('templateId')}
      />
      <SiteField {...form.field('siteId')} />
      <TextField label="Área o equipo (opcional)" {...form.field('subject')} />
      <SearchSelectField label="Responsable" options={namedOptions(auditors)} {...form.field('ownerId')} />
      <ChoiceField label="Frecuencia" options={optionsOf(frequencyLabels)} {...form.field('frequency')} />
      <DateField label={schedule ? 'Próxima fecha' : 'Primera fecha'} {...form.field('startsOn')} />
    </FormDialog>
  );
}
