import { accidentKindLabels, can, mustStopAndNotify, OIRL_TITLE, type Accident } from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { ProofCard } from '@/components/signing/ProofCard';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import type { Action } from '@/components/ui/Button';
import { LinkCard } from '@/components/ui/LinkCard';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { archiveAction } from '@/components/ui/archiveAction';
import { accidentTarget, useAccident } from '@/hooks/accidents';
import { useUser } from '@/hooks/account';
import { goBack } from '@/hooks/navigation';
import { openAlert } from '@/hooks/push';
import { useRead } from '@/hooks/records';
import { confirm } from '@/services/confirm';
import { enqueue } from '@/services/queue/enqueue';
import { sendFirst } from '@/services/queue/sender';
import { saveOnline } from '@/services/saveOnline';
import { AccidentCard } from './AccidentCard';
import { AccidentDialog } from './AccidentDialog';
import { ClaimClock } from './ClaimClock';
import { FollowUpDialog } from './FollowUpDialog';
import { Investigation } from './Investigation';
import { SignReportDialog } from './SignReportDialog';
import { UrgentSteps } from './UrgentSteps';

async function startVersion({ id }: Accident): Promise<void> {
  const message = 'La investigación se reabre y habrá que firmar de nuevo. El informe ya firmado se conserva.';
  if (!(await confirm({ title: '¿Crear una nueva versión?', message, accept: 'Crear' }))) return;
  await sendFirst(id);
  await saveOnline('accidents', 'post', `/accidents/${id}/versions`);
}

async function remove(accident: Accident): Promise<void> {
  const message = 'Hágalo solo si se reportó por error. La eliminación queda registrada.';
  if (!(await confirm({ title: '¿Eliminar este reporte?', message, accept: 'Sí, eliminar', destructive: true })))
    return;
  await enqueue('accident.delete', accidentTarget(accident), {});
  goBack('/accidents');
}

export function AccidentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: accident, ...loading } = useAccident(id);
  const user = useUser();
  const seesAlert = useRead(`/alerts/${accident?.alertId}`, undefined, {
    enabled: Boolean(accident?.alertId),
  }).isSuccess;
  const [dialog, setDialog] = useState<'edit' | 'followUp' | 'sign'>();
  if (!accident) return <WaitingScreen title="Accidente" parent="/accidents" {...loading} />;

  const { kind, state, version, nodes, statements, actions, reports } = accident;
  const mayEdit = can(user.role, 'investigations.edit');
  const open = mayEdit && state !== 'closed';
  const sealed = mayEdit && reports.length === version;
  const close = (): void => setDialog(undefined);
  const next: Action =
    nodes.length > 0
      ? { label: 'Generar informe OIRL', icon: 'sign', onPress: () => setDialog('sign') }
      : { label: 'Investigar las causas', icon: 'tree', onPress: () => router.push(`/cause-trees/${id}`) };
  return (
    <Screen
      title={accidentKindLabels[kind]}
      subtitle={accident.workerName || undefined}
      parent="/accidents"
      primary={open && next}
      menu={[
        open && { label: 'Editar el reporte', icon: 'edit', onPress: () => setDialog('edit') },
        mayEdit &&
          kind !== 'incident' && { label: 'Denuncia y días', icon: 'calendar', onPress: () => setDialog('followUp') },
        sealed && { label: 'Crear nueva versión', icon: 'version', onPress: () => startVersion(accident) },
        sealed && archiveAction('accidents', accident),
        open &&
          reports.length + statements.length + actions.length === 0 && {
            label: 'Eliminar',
            icon: 'delete',
            destructive: true,
            onPress: () => remove(accident),
          },
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        <RefusalNotice recordId={id} />
        {state === 'closed' && <ProofCard proof={reports[version - 1] ?? null} title={OIRL_TITLE} version={version} />}
        {mustStopAndNotify(accident) && <UrgentSteps accident={accident} />}
        <ClaimClock
          accident={accident}
          action={mayEdit && { label: 'Ingresar el folio', onPress: () => setDialog('followUp') }}
        />
        <AccidentCard accident={accident} />
        {seesAlert && (
          <LinkCard icon="alert" title="Ver la alerta de origen" onPress={() => openAlert(accident.alertId ?? '')} />
        )}
        <Investigation accident={accident} open={open} />
        {reports.slice(0, version - 1).map((proof, index) => (
          <Section key={proof.id} title={`Informe firmado, versión ${index + 1}`}>
            <ProofCard proof={proof} title={OIRL_TITLE} version={index + 1} />
          </Section>
        ))}
      </Page>
      {dialog === 'edit' && <AccidentDialog accident={accident} onClose={close} />}
      {dialog === 'followUp' && <FollowUpDialog accident={accident} onClose={close} />}
      {dialog === 'sign' && <SignReportDialog accident={accident} onClose={close} />}
    </Screen>
  );
}
