import { closeFindingSchema, type Finding } from '@treile/domain';
import type { ReactElement } from 'react';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { closeFinding } from '@/hooks/findings';
import { useForm } from '@/hooks/form';

interface CloseFindingDialogProps {
  finding: Finding;
  onClose: () => void;
}

export function CloseFindingDialog({ finding, onClose }: CloseFindingDialogProps): ReactElement {
  const form = useForm({
    schema: closeFindingSchema,
    draft: `closing/${finding.id}`,
    initial: { note: '', evidenceKeys: [] as string[] },
    save: (evidence) => closeFinding(finding, evidence).then(onClose),
  });
  return (
    <FormDialog title="Cerrar el hallazgo" form={form} submitLabel="Guardar y cerrar" onClose={onClose}>
      <TextField label="Qué se hizo" hint="Basta con la nota o con una foto." multiline {...form.field('note')} />
      <PhotoField label="Fotos de cómo quedó" form={form} name="evidenceKeys" />
    </FormDialog>
  );
}
