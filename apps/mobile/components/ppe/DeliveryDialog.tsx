import { field } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { CrewField } from '@/components/workers/CrewField';
import { useCompanyId } from '@/hooks/companies';
import { crewSchema, saveForEach } from '@/hooks/crew';
import { useForm } from '@/hooks/form';
import { openModule } from '@/hooks/navigation';
import { deliverKit, useCatalogue, type Kit } from '@/hooks/ppe';
import { useRoster } from '@/hooks/workers';
import { today } from '@/services/clock';
import { KitField } from './KitField';

interface DeliveryDialogProps {
  workerId?: string;
  itemNames?: string[];
  onClose: () => void;
}

const schema = crewSchema.shape({ day: field.day().required('Indique la fecha.') });

export function DeliveryDialog({ workerId, itemNames = [], onClose }: DeliveryDialogProps): ReactElement {
  const roster = useRoster();
  const catalogue = useCatalogue();
  const companyId = useCompanyId();
  const kit: Kit = { quantities: Object.fromEntries(itemNames.map((name) => [name, 1])), sizes: {} };
  const form = useForm({
    schema,
    draft: workerId ? undefined : `delivery/${companyId}`,
    initial: { workerIds: workerId ? [workerId] : [], kit, day: today() },
    async save({ day }): Promise<void> {
      const ids = await saveForEach(crew, (worker) => deliverKit(worker, form.values.kit, catalogue, day), form.set);
      onClose();
      if (ids.length === 1) router.push(`/ppe-deliveries/${ids[0]}`);
      else openModule('/ppe-deliveries');
    },
  });
  const crew = roster.filter(({ id }) => form.values.workerIds.includes(id));
  return (
    <FormDialog title="Nueva entrega de EPP" form={form} onClose={onClose}>
      <CrewField label="Personas" {...form.field('workerIds')} />
      <KitField crew={crew} {...form.field('kit')} />
      <DateField label="Fecha" {...form.field('day')} />
    </FormDialog>
  );
}
