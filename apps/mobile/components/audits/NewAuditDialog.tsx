import { auditFormSchema, auditTypeLabels, counted, type AuditType } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { startAudit } from '@/hooks/audits';
import { useTemplates } from '@/hooks/checklists';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { Failure } from '@/services/errors';
import { subjectLabel } from './wording';

interface NewAuditDialogProps {
  /** A checklist of the general type to preselect. */
  templateId?: string;
  onClose: () => void;
}

const schema = auditFormSchema.omit(['templateId']);

export function NewAuditDialog({ templateId = '', onClose }: NewAuditDialogProps): ReactElement {
  const companyId = useCompanyId();
  const templates = useTemplates();
  const form = useForm({
    schema,
    initial: { type: 'general' as AuditType, templateId, siteId: useUsualSiteId(), subject: '' },
    async save(input): Promise<void> {
      if (!template)
        throw new Failure(
          templates.length > 0
            ? 'Aún no hay listas de este tipo. Cree una en Auditorías › Listas, o elija otro tipo.'
            : 'Las listas aún no se descargan. Conéctese un momento.',
        );
      const id = await startAudit(companyId, template, input);
      onClose();
      router.push(`/audits/${id}`);
    },
  });
  const ofType = templates.filter(({ type }) => type === form.values.type);
  const template = ofType.find(({ id }) => id === form.values.templateId) ?? ofType[0];
  return (
    <FormDialog title="Nueva auditoría" form={form} submitLabel="Comenzar" onClose={onClose}>
      <SelectField label="Tipo" options={optionsOf(auditTypeLabels)} {...form.field('type')} />
      <SelectField
        label="Lista de verificación"
        options={namedOptions(ofType)}
        {...form.field('templateId')}
        value={template?.id ?? ''}
        hint={template && counted(template.items.length, 'ítem')}
      />
      <SiteField {...form.field('siteId')} />
      <TextField label={`${subjectLabel(form.values.type)} (opcional)`} {...form.field('subject')} />
    </FormDialog>
  );
}
