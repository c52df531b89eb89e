import { observationFormSchema } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { recordObservation, useDefaultAssignment } from '@/hooks/findings';
import { useForm } from '@/hooks/form';
import { AssignmentFields } from './AssignmentFields';

interface ObservationDialogProps {
  onClose: () => void;
}

export function ObservationDialog({ onClose }: ObservationDialogProps): ReactElement {
  const companyId = useCompanyId();
  const form = useForm({
    schema: observationFormSchema,
    draft: `observation/${companyId}`,
    initial: { ...useDefaultAssignment(), description: '', siteId: useUsualSiteId(), photoKeys: [] as string[] },
    async save(input): Promise<void> {
      const findingId = await recordObservation({ ...input, companyId });
      onClose();
      router.push(`/findings/${findingId}`);
    },
  });
  return (
    <FormDialog title="Nuevo hallazgo" form={form} onClose={onClose}>
      <TextField label="Qué hay que corregir" multiline {...form.field('description')} />
      <PhotoField form={form} name="photoKeys" />
      <SiteField none="Toda la empresa" {...form.field('siteId')} />
      <AssignmentFields field={form.field} />
    </FormDialog>
  );
}
