import { abridge, counted, dotted, formatDay, nodeNumber, type Accident } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { useNames } from '@/hooks/companies';
import { ActionDialog } from './ActionDialog';
import { WitnessDialog } from './WitnessDialog';

interface InvestigationProps {
  accident: Accident;
  open: boolean;
}

export function Investigation({ accident, open }: InvestigationProps): ReactElement {
  const nameOf = useNames();
  const [dialog, setDialog] = useState<'witness' | 'action'>();
  const { id, nodes, statements, actions } = accident;
  const roots = nodes.filter(({ kind }) => kind === 'root').length;
  const close = (): void => setDialog(undefined);
  return (
    <>
      <Section
        title="Testigos"
        action={open && { label: 'Tomar declaración', icon: 'add', onPress: () => setDialog('witness') }}
      >
        {statements.length === 0 && <AppText muted>Aún no hay declaraciones.</AppText>}
        {statements.map((statement) => (
          <LinkCard
            key={statement.id}
            title={statement.name}
            detail={abridge(statement.text, 90)}
            onPress={() => router.push(`/witness-statements/${statement.id}`)}
          >
            <Badge
              label={statement.signed ? 'Firmada' : 'Por firmar'}
              tone={statement.signed ? 'success' : 'warning'}
            />
          </LinkCard>
        ))}
      </Section>
      <Section title="Causas">
        <LinkCard
          icon="tree"
          title="Árbol de causas"
          detail={
            nodes.length > 0
              ? dotted(counted(nodes.length, 'hecho'), counted(roots, 'causa raíz', 'causas raíz'))
              : 'Sin empezar'
          }
          onPress={() => router.push(`/cause-trees/${id}`)}
        />
      </Section>
      <Section
        title="Medidas correctivas"
        action={open && { label: 'Agregar medida', icon: 'add', onPress: () => setDialog('action') }}
      >
        {actions.length === 0 && <AppText muted>Cada medida corrige una causa y se sigue como un hallazgo.</AppText>}
        {actions.map(({ id: findingId, description, causeNodeId, ownerId, dueDate }) => (
          <LinkCard
            key={findingId}
            title={abridge(description, 140)}
            detail={dotted(
              causeNodeId && `Hecho ${nodeNumber(nodes, causeNodeId)}`,
              nameOf(ownerId),
              formatDay(dueDate),
            )}
            onPress={() => router.push(`/findings/${findingId}`)}
          />
        ))}
      </Section>
      {dialog === 'witness' && <WitnessDialog accident={accident} onClose={close} />}
      {dialog === 'action' && <ActionDialog accident={accident} onClose={close} />}
    </>
  );
}
