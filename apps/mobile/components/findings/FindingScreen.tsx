import {
  can,
  canWithdrawFinding,
  chileDay,
  dotted,
  formatDay,
  formatInstant,
  type FindingSource,
  type Permission,
} from '@treile/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { CommentThread } from '@/components/comments/CommentThread';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { commentOnFinding, editFinding, reopenFinding, withdrawFinding } from '@/hooks/findings';
import { useRecord } from '@/hooks/records';
import { AssignmentDialog } from './AssignmentDialog';
import { CloseFindingDialog } from './CloseFindingDialog';
import { FindingStateBadge } from './FindingStateBadge';
import { SeverityBadge } from './SeverityBadge';

const sources: Partial<Record<FindingSource, { label: string; path: string; permission: Permission }>> = {
  audit: { label: 'Ver la auditoría', path: '/audits', permission: 'audits.read' },
  alert: { label: 'Ver la alerta', path: '/alerts', permission: 'alerts.oversee' },
  investigation: { label: 'Ver el accidente', path: '/accidents', permission: 'investigations.read' },
  programme: { label: 'Ver el programa', path: '/work-programmes', permission: 'iper.read' },
  minutes: { label: 'Ver el acta', path: '/minutes', permission: 'committees.readAll' },
};

export function FindingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: finding, ...loading } = useRecord('findings', id);
  const user = useUser();
  const nameOf = useNames();
  const [dialog, setDialog] = useState<'assign' | 'close'>();
  if (!finding) return <WaitingScreen title="Hallazgo" parent="/findings" {...loading} />;

  const { description, requirement, siteId, closedAt, closedBy } = finding;
  const mayEdit = can(user.role, 'findings.edit');
  const mayWork = mayEdit || finding.ownerId === user.id;
  const source = sources[finding.sourceType];
  const dismiss = (): void => setDialog(undefined);
  return (
    <Screen
      title="Hallazgo"
      subtitle={siteId ? nameOf(siteId) : undefined}
      parent="/findings"
      actions={[
        mayWork &&
          finding.progress === 'open' && {
            label: 'Marcar en curso',
            onPress: () => editFinding(finding, { state: 'in_progress' }),
          },
      ]}
      primary={mayWork && !closedAt && { label: 'Cerrar hallazgo', icon: 'check', onPress: () => setDialog('close') }}
      menu={[
        mayEdit && !closedAt && { label: 'Cambiar asignación', icon: 'edit', onPress: () => setDialog('assign') },
        mayEdit && closedAt !== null && { label: 'Reabrir', icon: 'retry', onPress: () => reopenFinding(finding) },
        mayEdit &&
          !closedAt &&
          canWithdrawFinding(finding.sourceType) && {
            label: 'Retirar el hallazgo',
            icon: 'delete',
            destructive: true,
            onPress: () => withdrawFinding(finding),
          },
        source &&
          can(user.role, source.permission) && {
            label: source.label,
            icon: 'file',
            onPress: () => router.push(`${source.path}/${finding.sourceId}` as Href),
          },
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        <RefusalNotice recordId={id} />
        <Card roomy>
          <Row wrap>
            <FindingStateBadge finding={finding} />
            <SeverityBadge severity={finding.severity} />
          </Row>
          <AppText variant={description.length > 240 ? 'body' : 'heading'} selectable>
            {description}
          </AppText>
          {!description.endsWith(requirement) && <AppText muted>{requirement}</AppText>}
          <Divider />
          <Facts
            facts={{
              Responsable: nameOf(finding.ownerId),
              Plazo: formatDay(finding.dueDate),
              Detectado: formatDay(chileDay(finding.createdAt)),
            }}
          />
        </Card>
        {finding.photoKeys.length > 0 && (
          <Section title="Antes">
            <PhotoStrip photoKeys={finding.photoKeys} large />
          </Section>
        )}
        {closedAt && (
          <Section title="Después">
            <PhotoStrip photoKeys={finding.evidenceKeys} large />
            <Card>
              <AppText variant="small" muted>
                {dotted(closedBy && `Cerrado por ${nameOf(closedBy)}`, formatInstant(closedAt))}
              </AppText>
              {finding.closingNote ? <AppText selectable>{finding.closingNote}</AppText> : null}
            </Card>
          </Section>
        )}
        <CommentThread
          recordId={id}
          comments={finding.comments}
          onComment={mayWork ? (comment) => commentOnFinding(finding, comment) : undefined}
        />
      </Page>
      {dialog === 'assign' && (
        <AssignmentDialog
          title="Cambiar asignación"
          assignment={finding}
          onSave={(assignment) => editFinding(finding, assignment)}
          onClose={dismiss}
        />
      )}
      {dialog === 'close' && <CloseFindingDialog finding={finding} onClose={dismiss} />}
    </Screen>
  );
}
