import { archiveSchema, listQuerySchema, scheduleCreateSchema, scheduleEditSchema } from '@treile/domain';
import { InspectionSchedules } from '../../database/models';
import { read, write } from '../../http/endpoint';
import { archiving } from '../../services/records';
import type { ApiModule } from '../module';
import { createSchedule, editSchedule, listSchedules, readSchedule, runningSchedules } from './schedules';

const path = '/inspection-schedules';
const editing = { method: 'post', permission: 'audits.edit', reply: readSchedule } as const;

export const inspectionSchedules: ApiModule = {
  routes: [
    read({ path, permission: 'audits.read', schema: listQuerySchema, run: listSchedules }),
    read({ path: `${path}/:id`, permission: 'audits.read', run: readSchedule }),
    write({ ...editing, path, schema: scheduleCreateSchema, status: 201, run: createSchedule }),
    write({ ...editing, method: 'patch', path: `${path}/:id`, schema: scheduleEditSchema, run: editSchedule }),
    write({
      ...editing,
      path: `${path}/:id/archive`,
      schema: archiveSchema,
      run: archiving('inspection_schedule', InspectionSchedules),
    }),
  ],
  readers: { inspection_schedule: 'audits.read' },
  fieldPack: { 'inspection-schedules': { permission: 'audits.read', load: runningSchedules } },
};
