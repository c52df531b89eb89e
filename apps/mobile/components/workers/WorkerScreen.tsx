import { counted, dotted, formatDay, sexLabels } from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { InformDialog } from '@/components/notices/InformDialog';
import { noticeListing, receiptListing } from '@/components/notices/listings';
import { DeliveryDialog } from '@/components/ppe/DeliveryDialog';
import { ppeListing } from '@/components/ppe/PpeScreen';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { SignInARow } from '@/components/signing/SignInARow';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { trainingListing } from '@/components/training/TrainingsScreen';
import type { Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useCan } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { usePendingFirstDayTurns, type SignatureTurn } from '@/hooks/firstDay';
import { useLocalRecords, useRecord } from '@/hooks/records';
import { useSignables } from '@/hooks/signables';
import { confirm } from '@/services/confirm';
import { createOrEdit } from '@/services/saveOnline';
import { FirstDayDialog } from './FirstDayDialog';
import { WorkerDialog } from './WorkerDialog';
import { WorkerRecords } from './WorkerRecords';

export function WorkerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: worker, ...loading } = useRecord('workers', id);
  const mayShare = useCan('readiness.share');
  const nameOf = useNames();
  const pendingTurns = usePendingFirstDayTurns().filter(({ workerId }) => workerId === id);
  const hasInduction = useSignables(trainingListing.rules, { workerId: id }).items.some(
    ({ kind }) => kind === 'induction',
  );
  const committee = useLocalRecords('committees').find(
    ({ archivedAt, members }) => !archivedAt && members.some(({ workerId }) => workerId === id),
  );
  const [dialog, setDialog] = useState<'edit' | 'ppe' | 'inform' | 'firstDay' | SignatureTurn[]>();
  const close = (): void => setDialog(undefined);
  if (!worker) return <WaitingScreen title="Ficha" parent="/workers" {...loading} />;
  const { name, rut, position, siteId, email, phone, sex, hiredOn, active } = worker;
  const startFirstDay: Action = { label: 'Primer día', icon: 'sign', onPress: () => setDialog('firstDay') };
  const resumeSigning: Action = {
    label: `Firmar ${counted(pendingTurns.length, 'pendiente')}`,
    icon: 'sign',
    onPress: () => setDialog(pendingTurns),
  };
  const toggleActive = async (): Promise<void> => {
    if (active && committee) {
      const message = `Integra «${committee.name}». Reemplace también su puesto ahí, o las actas seguirán esperando su firma.`;
      if (!(await confirm({ title: `¿Desactivar a ${name}?`, message, accept: 'Desactivar' }))) return;
    }
    await createOrEdit('workers', id, { active: !active });
  };
  return (
    <Screen
      title={name}
      subtitle={dotted(position, siteId && nameOf(siteId))}
      parent="/workers"
      actions={[{ label: 'Editar', icon: 'edit', onPress: () => setDialog('edit') }]}
      primary={active && (pendingTurns.length > 0 ? resumeSigning : !hasInduction && startFirstDay)}
      menu={[
        active && (hasInduction || pendingTurns.length > 0) && startFirstDay,
        mayShare && {
          label: 'Carpeta de fiscalización',
          icon: 'folder',
          onPress: () => router.push(`/inspection-folders?workerId=${id}`),
        },
        {
          label: active ? 'Desactivar' : 'Reactivar',
          icon: 'archive',
          onPress: toggleActive,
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
        <WorkerRecords
          title="Información de riesgos"
          worker={worker}
          {...noticeListing}
          action={active && { label: 'Informar', icon: 'add', onPress: () => setDialog('inform') }}
        />
        <WorkerRecords title="Documentos recibidos" worker={worker} {...receiptListing} />
        <WorkerRecords title="Capacitaciones" worker={worker} {...trainingListing} />
        <WorkerRecords
          title="EPP"
          worker={worker}
          {...ppeListing}
          action={active && { label: 'Entregar EPP', icon: 'add', onPress: () => setDialog('ppe') }}
        />
      </Page>
      {dialog === 'edit' && <WorkerDialog worker={worker} onClose={close} />}
      {dialog === 'inform' && <InformDialog workerIds={[id]} onClose={close} />}
      {dialog === 'firstDay' && <FirstDayDialog workerIds={[id]} onClose={close} />}
      {Array.isArray(dialog) && <SignInARow turns={dialog} onClose={close} />}
      {dialog === 'ppe' && <DeliveryDialog workerId={id} onClose={close} />}
    </Screen>
  );
}
