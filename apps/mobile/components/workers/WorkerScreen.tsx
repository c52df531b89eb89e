import { dotted, formatDay, sexLabels } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useNames } from '@/hooks/companies';
import { useRecord } from '@/hooks/records';
import { createOrEdit } from '@/services/saveOnline';
import { WorkerDialog } from './WorkerDialog';

export function WorkerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: worker, ...loading } = useRecord('workers', id);
  const nameOf = useNames();
  const [editing, setEditing] = useState(false);
  if (!worker) return <WaitingScreen title="Ficha" parent="/workers" {...loading} />;
  const { name, rut, position, siteId, email, phone, sex, hiredOn, active } = worker;
  return (
    <Screen
      title={name}
      subtitle={dotted(position, siteId && nameOf(siteId))}
      parent="/workers"
      actions={[{ label: 'Editar', icon: 'edit', onPress: () => setEditing(true) }]}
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
      </Page>
      {editing && <WorkerDialog worker={worker} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
