import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { CrewField } from '@/components/workers/CrewField';
import { crewSchema, saveForEach } from '@/hooks/crew';
import { useForm } from '@/hooks/form';
import { prepareNotices, useNoticeDraft, usePublishedMatrices } from '@/hooks/notices';
import { useRoster } from '@/hooks/workers';
import { NoticeFields } from './NoticeFields';

interface InformDialogProps {
  workerIds: string[];
  onClose: () => void;
}

export function InformDialog({ workerIds, onClose }: InformDialogProps): ReactElement {
  const matrices = usePublishedMatrices();
  const roster = useRoster();
  const form = useForm({
    schema: crewSchema,
    draft: `notice/${workerIds.length}/${workerIds[0]}`,
    initial: { workerIds, notice: useNoticeDraft() },
    async save(): Promise<void> {
      const [id, another] = await saveForEach(crew, prepareNotices(matrices, crew, form.values.notice), form.set);
      onClose();
      if (!another) router.push(`/risk-notices/${id}`);
    },
  });
  const crew = roster.filter(({ id }) => form.values.workerIds.includes(id));
  return (
    <FormDialog title="Informar los riesgos" form={form} submitLabel="Preparar para firma" onClose={onClose}>
      <CrewField label="Personas" {...form.field('workerIds')} />
      <AppText muted>
        Cada una recibe los riesgos que la matriz publicada indica para su cargo. Podrá editarlos antes de la firma.
      </AppText>
      <NoticeFields crew={crew} {...form.field('notice')} />
    </FormDialog>
  );
}
