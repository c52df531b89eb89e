import { publishSchema, type MatrixSummary } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { SuggestingField } from '@/components/ui/SuggestingField';
import { useForm } from '@/hooks/form';
import { sendFirst } from '@/services/queue/sender';
import { saveOnline } from '@/services/saveOnline';
import { toast } from '@/services/toast';

interface PublishDialogProps {
  matrix: MatrixSummary;
  onClose: () => void;
}

// The occasions for a review in DS 44, art. 7.
const REASONS = [
  'Revisión anual',
  'Cambio en las condiciones de trabajo',
  'Accidente del trabajo',
  'Enfermedad profesional',
  'Riesgo grave e inminente',
];

export function PublishDialog({ matrix: { id, version }, onClose }: PublishDialogProps): ReactElement {
  const form = useForm({
    schema: publishSchema,
    initial: { reason: version === 1 ? 'Primera versión' : '' },
    async save(input) {
      await sendFirst(id);
      await saveOnline('iper-matrices', 'post', `/iper-matrices/${id}/publish`, input);
      onClose();
      toast.success(`Versión ${version} publicada.`);
    },
  });
  return (
    <FormDialog title={`Publicar la versión ${version}`} form={form} submitLabel="Publicar" onClose={onClose}>
      <AppText>Una versión publicada no cambia. Usted sigue editando la siguiente.</AppText>
      <SuggestingField label="Motivo" suggestions={REASONS} {...form.field('reason')} />
    </FormDialog>
  );
}
