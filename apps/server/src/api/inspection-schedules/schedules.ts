import {
  chileDay,
  dueAfterInspection,
  type InspectionSchedule,
  type ListQuery,
  type Page,
  type ScheduleInput,
} from '@treile/domain';
import { InspectionSchedules, Sites, Users, type AuditRow, type ScheduleRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope, Work } from '../../services/context';
import { listPage } from '../../services/listPage';
import {
  assertOwned,
  createRecord,
  findAllOwned,
  findOwned,
  lockOwned,
  pick,
  updateRecord,
} from '../../services/records';
import { readTemplate } from '../checklist-templates/queries';

function present(row: ScheduleRow): InspectionSchedule {
  return pick(row, [
    'id',
    'companyId',
    'siteId',
    'templateId',
    'ownerId',
    'subject',
    'frequency',
    'startsOn',
    'dueOn',
    'archivedAt',
  ]);
}

export async function readSchedule(scope: Scope, { id }: { id: string }): Promise<InspectionSchedule> {
  return present(await findOwned(scope, InspectionSchedules, id));
}

export async function runningSchedules(scope: Scope, companyId: string): Promise<InspectionSchedule[]> {
  return (await findAllOwned(scope, InspectionSchedules, { where: { companyId, archivedAt: null } })).map(present);
}

export function listSchedules(scope: Scope, { input }: Arguments<ListQuery>): Promise<Page<InspectionSchedule>> {
  return listPage(scope, InspectionSchedules, input, {
    search: 'subject',
    sorts: { dueOn: 'due_on' },
    defaultSort: 'dueOn',
    present: (rows) => rows.map(present),
  });
}

async function checkReferences(
  work: Work,
  companyId: string,
  { siteId, ownerId, templateId }: Partial<ScheduleInput>,
): Promise<void> {
  await assertOwned(work, Sites, [siteId], { companyId });
  await assertOwned(work, Users, [ownerId]);
  if (templateId) await readTemplate(work, { id: templateId });
}

export async function createSchedule(work: Work, { input }: Arguments<ScheduleInput>): Promise<string> {
  await checkReferences(work, input.companyId, input);
  return (await createRecord(work, 'inspection_schedule', InspectionSchedules, { ...input, dueOn: input.startsOn })).id;
}

/** A new first date or frequency starts the series again, from that date or from the one now due. */
export async function editSchedule(work: Work, { id, input }: Arguments<Partial<ScheduleInput>>): Promise<void> {
  const schedule = await lockOwned(work, InspectionSchedules, id);
  await checkReferences(work, schedule.companyId, input);
  const { startsOn = schedule.dueOn, frequency = schedule.frequency, ...rest } = input;
  const restarts = frequency !== schedule.frequency || ![schedule.dueOn, schedule.startsOn].includes(startsOn);
  await updateRecord(work, 'inspection_schedule', schedule, {
    ...rest,
    ...(restarts && { frequency, startsOn, dueOn: startsOn }),
  });
}

/** Moves a recurring inspection on when the first version of its audit is signed. */
export async function countInspection(work: Work, { scheduleId, scheduledFor, version }: AuditRow): Promise<void> {
  if (!scheduleId || !scheduledFor || version > 1) return;
  const schedule = await lockOwned(work, InspectionSchedules, scheduleId);
  await updateRecord(work, 'inspection_schedule', schedule, {
    dueOn: dueAfterInspection(schedule, scheduledFor, chileDay(work.deviceAt)),
  });
}
