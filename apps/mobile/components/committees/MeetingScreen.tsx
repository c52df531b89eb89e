import { formatInstant, hasSentMinutes, meetingStateLabels } from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { meetingTones } from '@/constants/Tones';
import { useCan } from '@/hooks/account';
import { useLocalRecord, useRecord } from '@/hooks/records';
import { now } from '@/services/clock';
import { Attendance } from './Attendance';
import { MeetingDialog } from './MeetingDialog';
import { MinutesDialog } from './MinutesDialog';

export function MeetingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: meeting, ...loading } = useRecord('meetings', id);
  const committee = useLocalRecord('committees', meeting?.committeeId);
  const mayEdit = useCan('committees.edit');
  const [dialog, setDialog] = useState<'edit' | 'attendance' | 'minutes'>();
  if (!meeting) return <WaitingScreen title="Reunión" parent="/committees" {...loading} />;
  const { scheduledAt, place, agenda, state, attendeeIds, minutes } = meeting;
  const isLocked = hasSentMinutes(meeting);
  const close = (): void => setDialog(undefined);
  const nextSteps = {
    scheduled: { label: 'Pasar lista', onPress: () => setDialog('attendance') },
    held: { label: 'Redactar el acta', onPress: () => setDialog('minutes') },
    cancelled: undefined,
  };
  return (
    <Screen
      title="Reunión"
      subtitle={committee?.name}
      parent={`/committees/${meeting.committeeId}`}
      actions={[mayEdit && committee && !isLocked && { label: 'Editar o cancelar', onPress: () => setDialog('edit') }]}
      primary={
        minutes
          ? { label: 'Ver el acta', icon: 'file', onPress: () => router.push(`/minutes/${minutes.id}`) }
          : mayEdit && nextSteps[state]
      }
    >
      <Page aside={<TimelineCard entityId={id} />}>
        <Card roomy>
          <Row>
            <Badge label={meetingStateLabels[state]} tone={meetingTones[state]} />
          </Row>
          <Facts facts={{ Fecha: formatInstant(scheduledAt), Lugar: place }} />
          {agenda ? <AppText selectable>{agenda}</AppText> : null}
        </Card>
        {state === 'held' && attendeeIds.length > 0 && <Attendance meeting={meeting} />}
      </Page>
      {dialog === 'minutes' ? (
        <MinutesDialog meetingId={id} onClose={close} />
      ) : (
        dialog &&
        committee && (
          <MeetingDialog
            committee={committee}
            meeting={
              dialog === 'edit'
                ? meeting
                : { ...meeting, state: 'held', scheduledAt: scheduledAt > now() ? now() : scheduledAt }
            }
            onClose={close}
          />
        )
      )}
    </Screen>
  );
}
