import {
  accidentFormSchema,
  accidentKindLabels,
  criterionLabels,
  field,
  lacksWorker,
  mustStopAndNotify,
  NEEDS_WORKER,
  type Accident,
  type AccidentKind,
} from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { PhotoField } from '@/components/files/PhotoField';
import { ChecksField } from '@/components/ui/ChecksField';
import { FormDialog } from '@/components/ui/FormDialog';
import { InstantField } from '@/components/ui/InstantField';
import { Notice } from '@/components/ui/Notice';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { optionsOf } from '@/components/ui/options';
import { workerOptions } from '@/components/workers/workerOptions';
import { editAccident, reportAccident } from '@/hooks/accidents';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { useRoster } from '@/hooks/workers';
import { now } from '@/services/clock';

interface AccidentDialogProps {
  accident?: Accident;
  /** What a new report starts with. */
  from?: Partial<Accident>;
  onClose: () => void;
}

const schema = accidentFormSchema.shape({
  workerId: field
    .id()
    .nullable()
    .test('hurt', NEEDS_WORKER, (_id, { parent }) => !lacksWorker(parent)),
});

export function AccidentDialog({ accident, from = accident, onClose }: AccidentDialogProps): ReactElement {
  const companyId = useCompanyId();
  const roster = useRoster();
  const [usualSiteId] = useState(useUsualSiteId());
  const { kind = 'work', occurredAt = now(), photoKeys = [], criteria = [], fatal = false, alertId } = from ?? {};
  const form = useForm({
    schema,
    draft: `accident/${accident?.id ?? alertId ?? companyId}`,
    initial: {
      ...textValues(from ?? { siteId: usualSiteId }, ['workerId', 'siteId', 'description']),
      kind,
      occurredAt,
      photoKeys,
      criteria,
      fatal,
    },
    async save(input): Promise<void> {
      const id = await (accident ? editAccident(accident, input) : reportAccident({ ...input, companyId, alertId }));
      onClose();
      if (id) router.push(`/accidents/${id}`);
    },
  });
  const { values } = form;
  const changeWorker = (workerId: string): void => {
    const hasDefaultSite = !from && values.siteId === usualSiteId;
    const workerSiteId = roster.find(({ id }) => id === workerId)?.siteId;
    form.set({ workerId, siteId: hasDefaultSite && workerSiteId ? workerSiteId : values.siteId });
  };
  const changeKind = (chosen: AccidentKind): void =>
    form.set({
      kind: chosen,
      criteria: chosen === 'work' ? values.criteria : [],
      fatal: chosen !== 'incident' && values.fatal,
    });
  return (
    <FormDialog title={accident ? 'Editar el reporte' : 'Reportar accidente'} form={form} onClose={onClose}>
      <SelectField label="Tipo" options={optionsOf(accidentKindLabels)} {...form.field('kind')} onChange={changeKind} />
      <SearchSelectField
        label="Persona afectada"
        options={workerOptions(roster, values.kind === 'incident' ? 'Nadie' : 'Sin elegir')}
        {...form.field('workerId')}
        onChange={changeWorker}
      />
      <InstantField label="Fecha" {...form.field('occurredAt')} />
      <SiteField none="Fuera de los centros de trabajo" {...form.field('siteId')} />
      <TextField label="Qué ocurrió" multiline {...form.field('description')} />
      {values.kind === 'work' && (
        <ChecksField
          label="¿Fue grave? Marque lo que corresponda"
          options={optionsOf(criterionLabels)}
          {...form.field('criteria')}
        />
      )}
      {values.kind !== 'incident' && <SwitchRow label="La persona falleció" {...form.field('fatal')} />}
      {mustStopAndNotify(values) && (
        <Notice
          tone="danger"
          text="Suspenda ahora la faena afectada, permita evacuar y avise de inmediato a la Inspección del Trabajo y a la SEREMI de Salud."
        />
      )}
      <PhotoField form={form} name="photoKeys" />
    </FormDialog>
  );
}
