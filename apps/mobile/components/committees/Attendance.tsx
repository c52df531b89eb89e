import { hasSentMinutes, type Meeting, type Minutes } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { useLocalRecord, useRead } from '@/hooks/records';

interface AttendanceProps {
  meeting: Meeting;
}

/** From the minutes once they are sent, since the committee's membership may have changed. */
export function Attendance({ meeting }: AttendanceProps): ReactElement {
  const { committeeId, attendeeIds, minutes } = meeting;
  const isSent = hasSentMinutes(meeting);
  const sentMinutes = useRead<Minutes>(`/minutes/${minutes?.id}`, undefined, { enabled: isSent }).data;
  const currentMembers = useLocalRecord('committees', committeeId)?.members.map(({ id, name }) => ({
    name,
    present: attendeeIds.includes(id),
  }));
  const members = (isSent && sentMinutes ? sentMinutes.sitting.members : currentMembers) ?? [];
  return (
    <Section title="Asistencia">
      {members.map(({ name, present }, index) => (
        <LinkCard key={index} title={name}>
          {present ? <Badge label="Presente" tone="success" /> : <Badge label="Ausente" />}
        </LinkCard>
      ))}
    </Section>
  );
}
