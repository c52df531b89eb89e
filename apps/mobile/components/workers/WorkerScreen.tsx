import { dotted, formatDay, sexLabels } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DeliveryDialog } from '@/components/ppe/DeliveryDialog';
import { ppeListing } from '@/components/ppe/PpeScreen';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { trainingListing } from '@/components/training/TrainingsScreen';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useNames } from '@/hooks/companies';
import { useRecord } from '@/hooks/records';
import { createOrEdit } from '@/services/saveOnline';
import { WorkerDialog } from './WorkerDialog';
import { WorkerRecords } from './WorkerRecords';

export function WorkerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: worker, ...loading } = useRecord('workers', id);
  const nameOf = useNames();
  const [dialog, setDialog] = useState<'edit' | 'ppe'>();
  const close = (): void => setDialog(undefined);
  if (!worker) return <WaitingScreen title="Ficha" parent="/workers" {...loading} />;
  const { name, rut, position, siteId, email, phone, sex, hiredOn, active } = worker;
  return (
    <Screen
      title={name}
      subtitle={dotted(position, siteId && nameOf(siteId))}
      parent="/workers"
      actions={[{ label: 'Editar', icon: 'edit', onPress: () => setDialog('edit') }]}
      menu={[
        {
          label: active ? 'Desactivar' : 'Reactivar',
          icon: 'archive',
          onPress: () => createOrEdit('workers', id, { active: !active }),
        },
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        {!active && (
          <Notice tone="neutral" icon="archive" text="Esta persona está inactiva. Sus registros se conservan." />
        )}
        <Card>
          <Facts
            facts={{
              RUT: rut,
              Cargo: position,
              'Centro de trabajo': siteId && nameOf(siteId),
              Ingreso: hiredOn && formatDay(hiredOn),
              Sexo: sex && sexLabels[sex],
              Celular: phone,
              Correo: email,
            }}
          />
        </Card>
        <WorkerRecords title="Capacitaciones" worker={worker} {...trainingListing} />
        <WorkerRecords
          title="EPP"
          worker={worker}
          {...ppeListing}
          action={active && { label: 'Entregar EPP', icon: 'add', onPress: () => setDialog('ppe') }}
        />
      </Page>
      {dialog === 'edit' && <WorkerDialog worker={worker} onClose={close} />}
      {dialog === 'ppe' && <DeliveryDialog workerId={id} onClose={close} />}
    </Screen>
  );
}
