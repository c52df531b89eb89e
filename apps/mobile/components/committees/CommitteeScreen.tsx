import {
  counted,
  daysBetween,
  describeDeadline,
  describeSeat,
  dotted,
  formatDay,
  formatInstant,
  listVacantSeats,
  meetingStateLabels,
  NOTICE_DAYS,
  signingStateLabels,
  type CommitteeMember,
} from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { archiveAction } from '@/components/ui/archiveAction';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Facts } from '@/components/ui/Facts';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { meetingTones } from '@/constants/Tones';
import { useCan } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { useRecord } from '@/hooks/records';
import { useToday } from '@/hooks/today';
import { CommitteeDialog } from './CommitteeDialog';
import { MeetingDialog } from './MeetingDialog';
import { MemberDialog } from './MemberDialog';

export function CommitteeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: committee, ...loading } = useRecord('committees', id);
  const mayEdit = useCan('committees.edit');
  const maySeat = useCan('committees.seat');
  const nameOf = useNames();
  const today = useToday();
  const [dialog, setDialog] = useState<'edit' | 'meeting' | { member?: CommitteeMember }>();
  if (!committee) return <WaitingScreen title="Comité" parent="/committees" {...loading} />;
  const { name, siteId, constitutedOn, validUntil, electedOn, registeredOn, members, meetings } = committee;
  const vacantSeatCount = listVacantSeats(members).length;
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title={name}
      subtitle={siteId ? nameOf(siteId) : 'Toda la empresa'}
      parent="/committees"
      primary={mayEdit && { label: 'Citar a reunión', icon: 'calendar', onPress: () => setDialog('meeting') }}
      menu={[
        mayEdit && { label: 'Editar', icon: 'edit', onPress: () => setDialog('edit') },
        mayEdit && archiveAction('committees', committee),
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        {daysBetween(today, validUntil) <= NOTICE_DAYS && !committee.archivedAt && (
          <Notice
            tone={validUntil < today ? 'danger' : 'warning'}
            text={`${describeDeadline(validUntil, today)}. Organice la elección del próximo comité.`}
          />
        )}
        <Card>
          <Facts
            columns={4}
            facts={{
              Constitución: formatDay(constitutedOn),
              'Vigente hasta': formatDay(validUntil),
              Elección: electedOn && formatDay(electedOn),
              'Registro en la DT': registeredOn ? formatDay(registeredOn) : 'Pendiente',
            }}
          />
        </Card>
        <Section title="Reuniones y actas">
          {meetings.length === 0 && <AppText muted>El comité se reúne una vez al mes.</AppText>}
          <ExpandableList
            items={meetings}
            initialCount={4}
            moreLabel="Ver reuniones anteriores"
            renderItem={({ id: meetingId, scheduledAt, place, state, minutes }) => (
              <LinkCard
                key={meetingId}
                title={formatInstant(scheduledAt)}
                detail={dotted(
                  place,
                  minutes
                    ? `Acta: ${signingStateLabels[minutes.state].toLowerCase().replace('firmado', 'firmada')}`
                    : state === 'held' && 'Sin acta',
                )}
                onPress={() => router.push(`/meetings/${meetingId}`)}
              >
                <Badge label={meetingStateLabels[state]} tone={meetingTones[state]} />
              </LinkCard>
            )}
          />
        </Section>
        <Section
          title="Integrantes"
          action={maySeat && { label: 'Agregar integrante', icon: 'add', onPress: () => setDialog({}) }}
        >
          {vacantSeatCount > 0 && (
            <AppText muted>
              {`${counted(vacantSeatCount, 'puesto')} sin cubrir. Son tres titulares por la empresa y tres por los trabajadores, cada uno con su suplente.`}
            </AppText>
          )}
          {members.map((member) => (
            <LinkCard
              key={member.id}
              title={member.name}
              detail={describeSeat(member)}
              onPress={maySeat ? () => setDialog({ member }) : undefined}
            >
              {member.active === false && <Badge label="Por reemplazar" tone="warning" />}
            </LinkCard>
          ))}
        </Section>
      </Page>
      {dialog === 'edit' && <CommitteeDialog committee={committee} onClose={close} />}
      {dialog === 'meeting' && <MeetingDialog committee={committee} onClose={close} />}
      {typeof dialog === 'object' && <MemberDialog committee={committee} member={dialog.member} onClose={close} />}
    </Screen>
  );
}
