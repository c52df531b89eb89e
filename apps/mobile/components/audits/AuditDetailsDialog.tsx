import { auditEditSchema, type Audit } from '@treile/domain';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { editAudit } from '@/hooks/audits';
import { useForm } from '@/hooks/form';
import { subjectLabel } from './wording';

interface AuditDetailsDialogProps {
  audit: Audit;
  onClose: () => void;
}

export function AuditDetailsDialog({ audit, onClose }: AuditDetailsDialogProps): ReactElement {
  const { siteId, subject } = audit;
  const form = useForm({
    schema: auditEditSchema,
    initial: { siteId, subject },
    save: (edit) => editAudit(audit, edit).then(onClose),
  });
  return (
    <FormDialog title="Datos de la auditoría" form={form} onClose={onClose}>
      <SiteField {...form.field('siteId')} />
      <TextField label={subjectLabel(audit.type)} {...form.field('subject')} />
    </FormDialog>
  );
}
