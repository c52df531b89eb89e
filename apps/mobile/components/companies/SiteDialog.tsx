import { regions, siteFormSchema, type Company, type Site } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { saveSite, setSiteArchived } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { toast } from '@/services/toast';

interface SiteDialogProps {
  company: Company;
  site?: Site;
  onSaved?: (siteId: string) => void;
  onClose: () => void;
}

async function toggleArchived(site: Site): Promise<void> {
  await setSiteArchived(site, !site.archivedAt);
  toast.success(
    site.archivedAt ? 'El centro vuelve a estar disponible.' : 'Centro archivado. Sus registros se conservan.',
  );
}

export function SiteDialog({ company, site, onSaved, onClose }: SiteDialogProps): ReactElement {
  const region = (site ?? company.sites[0])?.region ?? '';
  const form = useForm({
    schema: siteFormSchema,
    initial: { name: site?.name ?? '', region },
    async save(input) {
      const { id } = await saveSite({ ...input, companyId: company.id }, site?.id);
      onClose();
      onSaved?.(id);
    },
  });
  const options = [...new Set([...regions, region])].filter(Boolean).map((name) => ({ value: name, label: name }));
  return (
    <FormDialog title={site ? 'Editar centro de trabajo' : 'Nuevo centro de trabajo'} form={form} onClose={onClose}>
      <TextField label="Nombre" kind="name" hint="La planta, faena, obra o sucursal." {...form.field('name')} />
      <SelectField label="Región" options={options} {...form.field('region')} />
      {site && !form.dirty && (
        <Button
          label={site.archivedAt ? 'Desarchivar' : 'Archivar'}
          icon="archive"
          kind="outlined"
          onPress={() => toggleArchived(site).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
