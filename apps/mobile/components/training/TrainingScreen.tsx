import { abridge, type TrainingSession } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { HandOverDialog } from '@/components/signing/HandOverDialog';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { confirm } from '@/services/confirm';
import { enqueue } from '@/services/queue/enqueue';
import { localRecord } from '@/stores/records';
import { ResultsDialog } from './ResultsDialog';
import { TrainingDialog } from './TrainingDialog';

async function closeSheet({ id, topic, signers }: TrainingSession): Promise<void> {
  const missing = signers.filter(({ signedAt }) => !signedAt);
  const absent =
    missing.length > 0
      ? `Quedarán como ausentes: ${abridge(missing.map(({ signerName }) => signerName).join(', '), 500)}. `
      : '';
  if (
    !(await confirm({
      title: '¿Cerrar la lista de asistencia?',
      message: `${absent}Después nadie más podrá firmar.`,
      accept: 'Cerrar y sellar',
    }))
  )
    return;
  await enqueue(
    'training_session.close',
    { recordId: id, label: topic },
    { absentIds: missing.flatMap(({ workerId }) => workerId ?? []) },
  );
}

export function TrainingScreen(): ReactElement {
  const opened = useSignable<TrainingSession>('training_session');
  const { record: session, kind, open, hasSignatures } = opened;
  const [dialog, setDialog] = useState<'edit' | 'results' | 'handOver'>();
  const close = (): void => setDialog(undefined);
  const missing = session?.signers.some(({ signedAt }) => !signedAt);
  const edit = open && {
    label: hasSignatures ? 'Cambiar asistentes' : 'Editar',
    icon: 'edit' as const,
    onPress: () => setDialog('edit'),
  };
  const closing = open && hasSignatures && session && { label: 'Cerrar lista', onPress: () => closeSheet(session) };
  return (
    <SignableScreen
      opened={opened}
      parent="/training-sessions"
      actions={[missing && closing]}
      primary={
        open &&
        (missing ? { label: 'Pasar el teléfono', icon: 'sign', onPress: () => setDialog('handOver') } : closing || edit)
      }
      menu={[edit, open && { label: 'Anotar evaluación', icon: 'list', onPress: () => setDialog('results') }]}
      signerDetail={(signer) =>
        session?.results.flatMap(({ workerId, score }) =>
          workerId === signer.workerId ? `Evaluación: ${score} %` : [],
        )[0]
      }
    >
      {session && session.absentIds.length > 0 && (
        <Section title="Ausentes">
          <AppText>{session.absentIds.map((id) => localRecord('workers', id)?.name).join(', ')}</AppText>
        </Section>
      )}
      {session && dialog === 'edit' && <TrainingDialog session={session} peopleOnly={hasSignatures} onClose={close} />}
      {session && dialog === 'results' && <ResultsDialog session={session} onClose={close} />}
      {session && dialog === 'handOver' && (
        <HandOverDialog title={session.topic} records={[{ kind, id: session.id }]} onClose={close} />
      )}
    </SignableScreen>
  );
}
