import { sexLabels, workerFormSchema, type Worker } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';

interface WorkerDialogProps {
  worker?: Worker;
  onClose: () => void;
}

export function WorkerDialog({ worker, onClose }: WorkerDialogProps): ReactElement {
  const companyId = useCompanyId();
  const siteId = useUsualSiteId();
  const form = useForm({
    schema: workerFormSchema,
    initial: textValues(worker ?? { siteId }, [
      'rut',
      'name',
      'position',
      'siteId',
      'email',
      'phone',
      'sex',
      'hiredOn',
    ]),
    async save(input) {
      const { id } = await createOrEdit('workers', worker?.id, { ...input, companyId });
      onClose();
      if (!worker) router.push(`/workers/${id}`);
    },
  });
  return (
    <FormDialog title={worker ? 'Editar la ficha' : 'Agregar persona'} form={form} onClose={onClose}>
      <TextField label="RUT" kind="rut" {...form.field('rut')} />
      <TextField label="Nombre completo" kind="name" {...form.field('name')} />
      <TextField label="Cargo" {...form.field('position')} />
      <SiteField none="Sin centro" {...form.field('siteId')} />
      <TextField
        label="Correo (opcional)"
        kind="email"
        hint="Ahí recibe una copia de lo que firma."
        {...form.field('email')}
      />
      <TextField label="Celular (opcional)" kind="phone" {...form.field('phone')} />
      <SelectField<string>
        label="Sexo (opcional)"
        hint="El DS 44 pide separar los registros por sexo."
        options={optionsOf({ '': 'Sin indicar', ...sexLabels })}
        {...form.field('sex')}
      />
      <DateField label="Fecha de ingreso (opcional)" optional {...form.field('hiredOn')} />
    </FormDialog>
  );
}
