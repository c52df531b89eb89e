import { formatInstant, type MeetingInput } from '@treile/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { Committees, MeetingMinutes, Meetings, type MeetingRow } from '../../database/models';
import { now } from '../../database/table';
import type { Arguments } from '../../http/endpoint';
import type { Work, WriteCall } from '../../services/context';
import { startJob, type Job } from '../../services/jobs';
import { problems } from '../../services/problem';
import { createRecord, findAllOwned, findOwned, lockOwned, updateRecord } from '../../services/records';
import { findCommittee, membersOf } from './queries';

const USUAL_LENGTH_MS = 3_600_000;

/** One job for each member, so that a retry mails nobody else again. */
export const mailMeeting: Job = {
  name: 'mail_meeting',
  async run(scope, ids) {
    const [meetingId = '', memberId] = ids.split('/');
    const { committeeId, scheduledAt, place, agenda, state, notices } = await findOwned(scope, Meetings, meetingId);
    const member = (await membersOf(scope, [committeeId])).find(({ id }) => id === memberId);
    if (!member?.email) return;
    const { name } = await findOwned(scope, Committees, committeeId);
    const cancelled = state === 'cancelled';
    const calendar = ical({
      prodId: '//Treile//Treile//ES',
      method: cancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH,
    });
    calendar.createEvent({
      id: meetingId,
      sequence: notices,
      start: new Date(scheduledAt),
      end: new Date(Date.parse(scheduledAt) + USUAL_LENGTH_MS),
      summary: `Reunión: ${name}`,
      location: place || null,
      description: agenda || null,
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
    await scope.services.mailer.send({
      to: member.email,
      subject: `${cancelled ? 'Reunión cancelada' : notices > 1 ? 'Reunión modificada' : 'Citación a reunión'}: ${name}`,
      body: [`Fecha: ${formatInstant(scheduledAt)}`, place && `Lugar: ${place}`, agenda && `Tabla:\n${agenda}`].filter(
        Boolean,
      ),
      attachments: [
        { filename: 'reunion.ics', contentType: 'text/calendar; charset=utf-8', content: calendar.toString() },
      ],
    });
  },
};

/** A meeting that is recorded after the fact is announced to nobody. */
async function announce(work: Work, meeting: MeetingRow): Promise<void> {
  if (meeting.state === 'held' || meeting.scheduledAt < now()) return;
  await meeting.increment('notices', { transaction: work.transaction });
  await startJob(
    work,
    mailMeeting,
    (await membersOf(work, [meeting.committeeId])).map(({ id }) => `${meeting.id}/${id}`),
  );
}

async function present(
  work: Work,
  committeeId: string,
  attendeeIds: string[] | undefined,
): Promise<string[] | undefined> {
  return (
    attendeeIds && (await membersOf(work, [committeeId])).map(({ id }) => id).filter((id) => attendeeIds.includes(id))
  );
}

export async function scheduleMeeting(call: WriteCall, { input }: Arguments<MeetingInput>): Promise<string> {
  const { id, companyId } = await findCommittee(call, input.committeeId);
  const meeting = await createRecord(call, 'meeting', Meetings, {
    ...input,
    companyId,
    attendeeIds: await present(call, id, input.attendeeIds),
  });
  await announce(call, meeting);
  return meeting.id;
}

/** A meeting is part of its minutes: it changes only while their latest version is a draft, and signed ones forbid cancelling it. */
async function assertMeetingEditable(call: WriteCall, meetingId: string, isCancelling: boolean): Promise<void> {
  const versions = await findAllOwned(call, MeetingMinutes, {
    where: { meetingId },
    attributes: ['state'],
    order: ['version'],
  });
  const relevantVersions = isCancelling ? versions : versions.slice(-1);
  if (relevantVersions.some(({ state }) => state !== 'draft')) {
    throw problems.conflict(
      'has_minutes',
      'El acta ya se envió a firma. Para corregir la reunión, devuélvala a borrador o cree una nueva versión.',
    );
  }
}

export async function editMeeting(call: WriteCall, { id, input }: Arguments<Partial<MeetingInput>>): Promise<void> {
  const { attendeeIds, ...notice } = input;
  const meeting = await lockOwned(call, Meetings, id);
  const hasNewNotice = await updateRecord(call, 'meeting', meeting, notice);
  const attendance = { attendeeIds: await present(call, meeting.committeeId, attendeeIds) };
  const hasNewAttendance = await updateRecord(call, 'meeting', meeting, attendance, 'attendance_taken');
  if (hasNewNotice || hasNewAttendance) await assertMeetingEditable(call, id, notice.state === 'cancelled');
  if (hasNewNotice) await announce(call, meeting);
}
