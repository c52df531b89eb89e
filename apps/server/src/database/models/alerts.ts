import type { AlertKind, AlertState, Role } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Alerts = defineTable('alerts', {
  ...owned,
  companyId: column.id,
  siteId: column.id.nullable(),
  kind: column.choice<AlertKind>(),
  title: column.text,
  body: column.text,
  targetRoles: column.json<Role[]>(),
  photoKeys: column.ids,
  state: column.choice<AlertState>().default('open'),
  createdBy: column.id,
  findingId: column.id.nullable(),
  accidentId: column.id.nullable(),
});
export type AlertRow = InstanceType<typeof Alerts>;

export const AlertNotices = defineTable('alert_notices', {
  ...owned,
  alertId: column.id,
  userId: column.id,
  repeat: column.boolean,
  muted: column.boolean,
  /** The sign-ins, one to a device, that have it. */
  confirmedBy: column.ids,
  receivedAt: column.instant.nullable(),
  mailedAt: column.instant.nullable(),
});
export type AlertNoticeRow = InstanceType<typeof AlertNotices>;
