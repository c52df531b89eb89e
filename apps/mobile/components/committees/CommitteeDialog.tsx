import { committeeFormSchema, type Committee } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { today } from '@/services/clock';
import { createOrEdit } from '@/services/saveOnline';

interface CommitteeDialogProps {
  committee?: Committee;
  onClose: () => void;
}

export function CommitteeDialog({ committee, onClose }: CommitteeDialogProps): ReactElement {
  const companyId = useCompanyId();
  const blank = { name: 'Comité paritario', siteId: useUsualSiteId(), constitutedOn: today() };
  const form = useForm({
    schema: committeeFormSchema,
    initial: textValues(committee ?? blank, ['name', 'siteId', 'constitutedOn', 'electedOn', 'registeredOn']),
    async save(input) {
      const { id } = await createOrEdit('committees', committee?.id, { ...input, companyId });
      onClose();
      if (!committee) router.push(`/committees/${id}`);
    },
  });
  return (
    <FormDialog title={committee ? 'Editar el comité' : 'Nuevo comité'} form={form} onClose={onClose}>
      <TextField label="Nombre" {...form.field('name')} />
      <SiteField none="Toda la empresa" {...form.field('siteId')} />
      <DateField
        label="Fecha de constitución"
        hint="El comité dura dos años desde esta fecha."
        {...form.field('constitutedOn')}
      />
      <DateField label="Fecha de la elección (opcional)" optional {...form.field('electedOn')} />
      <DateField
        label="Registro en la Dirección del Trabajo (opcional)"
        optional
        hint="El plazo es de 15 días hábiles desde la elección."
        {...form.field('registeredOn')}
      />
    </FormDialog>
  );
}
