import { alertKindLabels, can, formatInstant, roleLabels, type AlertState } from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { AccidentDialog } from '@/components/accidents/AccidentDialog';
import { CommentThread } from '@/components/comments/CommentThread';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { NewFindingDialog } from '@/components/findings/NewFindingDialog';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useUser } from '@/hooks/account';
import { advanceAlert, commentOnAlert } from '@/hooks/alerts';
import { useNames } from '@/hooks/companies';
import { useRecord } from '@/hooks/records';
import { useIsLocalOnly } from '@/hooks/sync';
import { AlertBadges } from './AlertBadges';
import { Recipients } from './Recipients';

const nextSteps: Partial<Record<AlertState, { state: AlertState; label: string }>> = {
  open: { state: 'acknowledged', label: 'Confirmar recepción' },
  acknowledged: { state: 'in_progress', label: 'Marcar en curso' },
  in_progress: { state: 'resolved', label: 'Marcar resuelta' },
};

export function AlertScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: alert, ...loading } = useRecord('alerts', id);
  const user = useUser();
  const nameOf = useNames();
  const isLocalOnly = useIsLocalOnly(id);
  const [dialog, setDialog] = useState<'finding' | 'accident'>();
  if (!alert) return <WaitingScreen title="Alerta" parent="/alerts" {...loading} />;

  const { kind, state, siteId, findingId, accidentId } = alert;
  // An author does not acknowledge their own alert.
  const next = nextSteps[state === 'open' && alert.createdBy === user.id ? 'acknowledged' : state];
  const oversees = can(user.role, 'alerts.oversee');
  // Nothing of a medical alert is copied into records that more people read.
  const lent =
    kind === 'medical'
      ? { description: '', photoKeys: [] }
      : { description: [alert.title, alert.body].join('\n').trim(), photoKeys: alert.photoKeys };
  const createFinding = oversees && !findingId && { label: 'Crear hallazgo', onPress: () => setDialog('finding') };
  const reportAccident = oversees &&
    !accidentId && { label: 'Reportar accidente', onPress: () => setDialog('accident') };
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title={`Alerta ${alertKindLabels[kind].toLowerCase()}`}
      subtitle={siteId ? nameOf(siteId) : undefined}
      parent="/alerts"
      primary={!isLocalOnly && next && { label: next.label, onPress: () => advanceAlert(alert, next.state) }}
      actions={[kind === 'medical' ? reportAccident : createFinding]}
      menu={[
        next &&
          next.state !== 'resolved' && {
            label: 'Marcar resuelta',
            icon: 'check',
            onPress: () => advanceAlert(alert, 'resolved'),
          },
        kind === 'medical'
          ? createFinding && { ...createFinding, icon: 'finding' }
          : reportAccident && { ...reportAccident, icon: 'accident' },
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        <RefusalNotice recordId={id} />
        {isLocalOnly && (
          <Notice
            tone="danger"
            icon="offline"
            text="Nadie ha sido avisado todavía. La alerta saldrá antes que todo lo demás en cuanto haya señal. Si es urgente, use la radio o el teléfono."
          />
        )}
        <Card roomy>
          <AlertBadges alert={alert} />
          <AppText variant="heading" selectable>
            {alert.title}
          </AppText>
          {alert.body !== '' && <AppText selectable>{alert.body}</AppText>}
          <PhotoStrip photoKeys={alert.photoKeys} large />
          <Divider />
          <Facts
            facts={{
              Avisó: nameOf(alert.createdBy),
              Fecha: formatInstant(alert.createdAt),
              Para: alert.targetRoles.map((role) => roleLabels[role]).join(', '),
            }}
          />
        </Card>
        {findingId && can(user.role, 'findings.readAll') && (
          <LinkCard icon="finding" title="Ver el hallazgo" onPress={() => router.push(`/findings/${findingId}`)} />
        )}
        {accidentId && can(user.role, 'investigations.read') && (
          <LinkCard icon="accident" title="Ver el accidente" onPress={() => router.push(`/accidents/${accidentId}`)} />
        )}
        {alert.createdBy === user.id && !isLocalOnly && <Recipients recipients={alert.recipients} />}
        <CommentThread
          recordId={id}
          comments={alert.comments}
          onComment={(comment) => commentOnAlert(alert, comment)}
        />
      </Page>
      {dialog === 'finding' && (
        <NewFindingDialog
          title="Crear hallazgo"
          source={{ sourceType: 'alert', sourceId: id }}
          initial={{ description: lent.description }}
          onClose={close}
        />
      )}
      {dialog === 'accident' && (
        <AccidentDialog from={{ ...lent, alertId: id, siteId, occurredAt: alert.createdAt }} onClose={close} />
      )}
    </Screen>
  );
}
