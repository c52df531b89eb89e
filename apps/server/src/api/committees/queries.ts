import { can, type Committee, type CommitteeMember, type ListQuery, type Meeting, type Page } from '@treile/domain';
import { literal, Op, type WhereOptions } from 'sequelize';
import { Committees, MeetingMinutes, Meetings, type CommitteeRow, type MeetingRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { sql } from '../../services/sql';

/** Narrows `column` to the committees that the caller may see: for a member, their own. */
export function inVisibleCommittee({ user, services }: Call, column: 'id' | 'committeeId'): WhereOptions {
  if (can(user.role, 'committees.readAll')) return {};
  return {
    [column]: {
      [Op.in]: literal(`(SELECT committee_id FROM committee_members WHERE user_id = ${services.db.escape(user.id)})`),
    },
  };
}

export type ReachableMember = CommitteeMember & Record<'rut' | 'email' | 'phone', string | null>;

export function membersOf(scope: Scope, committeeIds: string[]): Promise<ReachableMember[]> {
  return sql(
    scope,
    `SELECT seat.id, committee_id AS "committeeId", worker_id AS "workerId", user_id AS "userId", side, kind, office,
       coalesce(workers.name, users.name) AS name, coalesce(workers.rut, users.rut) AS rut,
       coalesce(workers.email, users.email) AS email, workers.phone, coalesce(workers.active, users.active) AS active
     FROM committee_members AS seat LEFT JOIN workers ON workers.id = worker_id LEFT JOIN users ON users.id = user_id
     WHERE seat.org_id = $orgId AND committee_id = ANY($committeeIds) ORDER BY side, kind DESC, seat.created_at`,
    { orgId: scope.orgId, committeeIds },
  );
}

export function presentMember(member: CommitteeMember): CommitteeMember {
  return pick(member, ['id', 'committeeId', 'workerId', 'userId', 'side', 'kind', 'office', 'name', 'active']);
}

async function presentMeetings(scope: Scope, rows: MeetingRow[]): Promise<Meeting[]> {
  const minutes = await findAllOwned(scope, MeetingMinutes, {
    where: { meetingId: rows.map(({ id }) => id) },
    attributes: ['id', 'state', 'meetingId'],
    order: ['version'],
  });
  const latest = new Map(minutes.map(({ id, state, meetingId }) => [meetingId, { id, state }]));
  return rows.map((row) => ({
    ...pick(row, ['id', 'committeeId', 'companyId', 'scheduledAt', 'place', 'agenda', 'state', 'attendeeIds']),
    minutes: latest.get(row.id) ?? null,
  }));
}

export async function presentCommittees(scope: Scope, rows: CommitteeRow[]): Promise<Committee[]> {
  const committeeId = rows.map(({ id }) => id);
  const members = await membersOf(scope, committeeId);
  const meetings = await presentMeetings(
    scope,
    await findAllOwned(scope, Meetings, { where: { committeeId }, order: [['scheduledAt', 'DESC']] }),
  );
  return rows.map((row) => ({
    ...pick(row, [
      'id',
      'companyId',
      'siteId',
      'name',
      'constitutedOn',
      'validUntil',
      'electedOn',
      'registeredOn',
      'archivedAt',
    ]),
    members: members.filter((member) => member.committeeId === row.id).map(presentMember),
    meetings: meetings.filter((meeting) => meeting.committeeId === row.id),
  }));
}

export function findCommittee(call: Call, id: string): Promise<CommitteeRow> {
  return findOwned(call, Committees, id, { where: inVisibleCommittee(call, 'id') });
}

export function findMeeting(call: Call, id: string): Promise<MeetingRow> {
  return findOwned(call, Meetings, id, { where: inVisibleCommittee(call, 'committeeId') });
}

export async function readCommittee(call: Call, { id }: { id: string }): Promise<Committee | undefined> {
  return (await presentCommittees(call, [await findCommittee(call, id)]))[0];
}

export async function readMeeting(call: Call, { id }: { id: string }): Promise<Meeting | undefined> {
  return (await presentMeetings(call, [await findMeeting(call, id)]))[0];
}

export function listCommittees(call: Call, { input }: Pick<Arguments<ListQuery>, 'input'>): Promise<Page<Committee>> {
  return listPage(call, Committees, input, {
    where: [inVisibleCommittee(call, 'id')],
    search: 'name',
    sorts: { name: 'fold(name)', validUntil: 'valid_until' },
    defaultSort: '-validUntil',
    present: (rows) => presentCommittees(call, rows),
  });
}
