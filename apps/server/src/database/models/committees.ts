import type { Agreement, MeetingState, Seat, Sitting } from '@treile/domain';
import { column, defineTable, owned } from '../table';
import { signable } from './signables';

export const Committees = defineTable('committees', {
  ...owned,
  companyId: column.id,
  siteId: column.id.nullable(),
  name: column.text,
  constitutedOn: column.day,
  validUntil: column.day,
  electedOn: column.day.nullable(),
  registeredOn: column.day.nullable(),
  archivedAt: column.instant.nullable(),
});
export type CommitteeRow = InstanceType<typeof Committees>;

export const CommitteeMembers = defineTable('committee_members', {
  ...owned,
  committeeId: column.id,
  workerId: column.id.nullable(),
  userId: column.id.nullable(),
  side: column.choice<Seat['side']>(),
  kind: column.choice<Seat['kind']>(),
  office: column.choice<NonNullable<Seat['office']>>().nullable(),
});
export type MemberRow = InstanceType<typeof CommitteeMembers>;

export const Meetings = defineTable('meetings', {
  ...owned,
  companyId: column.id,
  committeeId: column.id,
  scheduledAt: column.instant,
  place: column.text.default(''),
  agenda: column.text.default(''),
  state: column.choice<MeetingState>().default('scheduled'),
  attendeeIds: column.ids.default(() => []),
  /** How many times the members have been told of it, which calendars use to order the updates. */
  notices: column.integer.default(0),
});
export type MeetingRow = InstanceType<typeof Meetings>;

export const MeetingMinutes = defineTable('minutes', {
  ...signable,
  meetingId: column.id,
  committeeId: column.id,
  body: column.text,
  agreements: column.json<Agreement[]>().default(() => []),
  sitting: column.json<Sitting>(),
});
export type MinutesRow = InstanceType<typeof MeetingMinutes>;
