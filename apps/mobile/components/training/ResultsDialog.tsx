import { scoreField, type TrainingSession } from '@treile/domain';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { enqueue } from '@/services/queue/enqueue';

interface ResultsDialogProps {
  session: TrainingSession;
  onClose: () => void;
}

export function ResultsDialog({
  session: { id, topic, attendeeIds, signers, results },
  onClose,
}: ResultsDialogProps): ReactElement {
  const scores = Object.fromEntries(results.map(({ workerId, score }) => [workerId, score]));
  const form = useForm({
    schema: object(Object.fromEntries(attendeeIds.map((workerId) => [workerId, scoreField]))),
    draft: `results/${id}`,
    initial: textValues(scores, attendeeIds),
    save(typed) {
      const changed = attendeeIds
        .map((workerId) => ({ workerId, score: typed[workerId] ?? null }))
        .filter(({ workerId, score }) => score !== (scores[workerId] ?? null));
      return enqueue('training_session.edit', { recordId: id, label: topic }, { results: changed }).then(onClose);
    },
  });
  return (
    <FormDialog title="Evaluación, de 0 a 100 %" form={form} onClose={onClose}>
      {signers.map(
        ({ workerId, signerName }) =>
          workerId && <TextField key={workerId} label={signerName} kind="number" {...form.field(workerId)} />,
      )}
    </FormDialog>
  );
}
