import type { Handout } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { CrewField } from '@/components/workers/CrewField';
import { crewSchema, saveForEach } from '@/hooks/crew';
import { useForm } from '@/hooks/form';
import { handOut } from '@/hooks/notices';
import { useRoster } from '@/hooks/workers';

interface HandOutDialogProps {
  handout: Handout;
  workerIds: string[];
  onClose: () => void;
}

export function HandOutDialog({ handout, workerIds, onClose }: HandOutDialogProps): ReactElement {
  const roster = useRoster();
  const form = useForm({
    schema: crewSchema,
    initial: { workerIds },
    save: (chosen): Promise<void> =>
      saveForEach(
        roster.filter(({ id }) => chosen.workerIds?.includes(id)),
        (worker) => handOut(handout, worker),
        form.set,
      ).then(onClose),
  });
  return (
    <FormDialog title="Pedir firma de recepción" form={form} submitLabel="Preparar para firma" onClose={onClose}>
      <AppText>{`Entregue a cada persona su ejemplar de «${handout.title}», versión ${handout.version}. Aquí firma que lo recibió.`}</AppText>
      <CrewField label="Personas" {...form.field('workerIds')} />
    </FormDialog>
  );
}
