import { matrixFormSchema, scaleLabels, type MatrixSummary } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';
import { enqueue } from '@/services/queue/enqueue';
import { createOrEdit } from '@/services/saveOnline';

interface MatrixDialogProps {
  matrix?: MatrixSummary;
  onClose: () => void;
}

export function MatrixDialog({ matrix, onClose }: MatrixDialogProps): ReactElement {
  const companyId = useCompanyId();
  const blank = { siteId: useUsualSiteId(), scale: 'one_to_four' };
  const form = useForm({
    schema: matrixFormSchema,
    initial: textValues(matrix ?? blank, ['name', 'siteId', 'scale', 'reviewOn']),
    async save(input) {
      if (matrix) return createOrEdit('iper-matrices', matrix.id, input).then(onClose);
      const id = randomUUID();
      await enqueue('iper_matrix.create', { recordId: id, label: input.name }, { ...input, id, companyId });
      onClose();
      router.push(`/iper-matrices/${id}`);
    },
  });
  return (
    <FormDialog title={matrix ? 'Datos de la matriz' : 'Nueva matriz'} form={form} onClose={onClose}>
      <TextField label="Nombre" {...form.field('name')} />
      <SiteField none="Toda la empresa" {...form.field('siteId')} />
      <ChoiceField<string> label="Escala" options={optionsOf(scaleLabels)} {...form.field('scale')} />
      <DateField
        label="Próxima revisión (opcional)"
        optional
        hint="Sin fecha, queda para un año después de publicar."
        {...form.field('reviewOn')}
      />
    </FormDialog>
  );
}
