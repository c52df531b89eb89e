import type { InferType } from 'yup';
import { companyQuerySchema } from './api';
import { addMonths, type Day } from './dates';
import { field } from './fields';

export interface Period {
  from: Day;
  to: Day;
}

export interface Dashboard extends Period {
  auditCompliancePct: number;
  signedAudits: number;
  unsignedAudits: number;
  openActions: number;
  overdueActions: number;
  oldestOverdueOn: Day | null;
}

export const dashboardQuerySchema = companyQuerySchema.shape({ from: field.day(), to: field.day() });
export type DashboardQuery = InferType<typeof dashboardQuerySchema>;

/** The running month and the eleven before it. */
export function lastTwelveMonths(today: Day): Period {
  return { from: addMonths(`${today.slice(0, 7)}-01`, -11), to: today };
}
