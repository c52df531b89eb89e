import { evaluationSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { saveOnline } from '@/services/saveOnline';

interface EvaluationDialogProps {
  programmeId: string;
  onClose: () => void;
}

export function EvaluationDialog({ programmeId, onClose }: EvaluationDialogProps): ReactElement {
  const form = useForm({
    schema: evaluationSchema,
    draft: `evaluation/${programmeId}`,
    initial: { evaluation: '' },
    save: (input) =>
      saveOnline('work-programmes', 'post', `/work-programmes/${programmeId}/evaluate`, input).then(onClose),
  });
  return (
    <FormDialog title="Evaluación anual" form={form} onClose={onClose}>
      <TextField
        label="Resultado"
        hint="Qué se cumplió, qué sirvió y qué hay que mejorar."
        multiline
        {...form.field('evaluation')}
      />
    </FormDialog>
  );
}
