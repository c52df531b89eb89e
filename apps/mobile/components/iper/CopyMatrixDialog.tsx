import { matrixCopySchema, type MatrixSummary } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { TextField } from '@/components/ui/TextField';
import { listActiveSites, useCompanies } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { sendFirst } from '@/services/queue/sender';
import { saveOnline } from '@/services/saveOnline';

interface CopyMatrixDialogProps {
  matrix: MatrixSummary;
  onClose: () => void;
}

export function CopyMatrixDialog({ matrix, onClose }: CopyMatrixDialogProps): ReactElement {
  const companies = useCompanies().items;
  const form = useForm({
    schema: matrixCopySchema,
    initial: { name: `${matrix.name} (copia)`, companyId: matrix.companyId, siteId: '' },
    async save(input) {
      await sendFirst(matrix.id);
      const { id } = await saveOnline('iper-matrices', 'post', `/iper-matrices/${matrix.id}/copy`, input);
      onClose();
      router.push(`/iper-matrices/${id}`);
    },
  });
  const sites = listActiveSites(companies.find(({ id }) => id === form.values.companyId));
  return (
    <FormDialog title="Copiar la matriz" form={form} submitLabel="Copiar" onClose={onClose}>
      <TextField label="Nombre" {...form.field('name')} />
      <SearchSelectField
        label="Empresa"
        options={namedOptions(companies)}
        {...form.field('companyId')}
        onChange={(companyId) => form.set({ companyId, siteId: '' })}
      />
      <SearchSelectField
        label="Centro de trabajo"
        options={[{ value: '', label: 'Toda la empresa' }, ...namedOptions(sites)]}
        {...form.field('siteId')}
      />
    </FormDialog>
  );
}
