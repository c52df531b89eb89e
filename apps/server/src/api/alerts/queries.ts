import { can, type Alert, type AlertQuery, type AlertRecipient, type Page } from '@treile/domain';
import { literal, Op, type WhereOptions } from 'sequelize';
import { AlertNotices, Alerts, type AlertNoticeRow, type AlertRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import { commentsOn } from '../../services/comments';
import type { Call, WriteCall } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, groupBy, lockOwned, pick } from '../../services/records';

/** SQL over `alerts` and `users`: the user wrote the alert, or it is meant for them. */
export const ADDRESSED = `(alerts.created_by = users.id OR jsonb_exists(alerts.target_roles, users.role) AND (users.role <> 'member'
  OR EXISTS (SELECT FROM committees JOIN committee_members ON committee_id = committees.id
    WHERE committee_members.user_id = users.id AND committees.company_id = alerts.company_id)))`;

/** SQL over `alerts`: the caller may read it. */
export function alertIsVisible({ user, services }: Call): string {
  const addressed = `EXISTS (SELECT FROM users WHERE users.id = ${services.db.escape(user.id)} AND ${ADDRESSED})`;
  return can(user.role, 'alerts.oversee') ? `(alerts.kind = 'preventive' OR ${addressed})` : addressed;
}

const visibleTo = (call: Call): WhereOptions => literal(alertIsVisible(call));
const unresolved = { state: { [Op.ne]: 'resolved' } };

export function findAlert(call: Call, id: string): Promise<AlertRow> {
  return findOwned(call, Alerts, id, { where: visibleTo(call) });
}

export function lockAlert(call: WriteCall, id: string): Promise<AlertRow> {
  return lockOwned(call, Alerts, id, { where: visibleTo(call) });
}

function recipientsIn(notices: AlertNoticeRow[]): AlertRecipient[] {
  return [...groupBy(notices, ({ userId }) => userId)].map(([userId, own]) => ({
    userId,
    receivedAt: own.find(({ receivedAt }) => receivedAt)?.receivedAt ?? null,
    mailedAt: own.find(({ mailedAt }) => mailedAt)?.mailedAt ?? null,
    muted: own.every(({ muted }) => muted),
  }));
}

function presentAlert(row: AlertRow, rest: Pick<Alert, 'recipients' | 'comments'>): Alert {
  return {
    ...pick(row, ['id', 'companyId', 'siteId', 'kind', 'title', 'body', 'targetRoles', 'photoKeys', 'state']),
    ...pick(row, ['createdBy', 'createdAt', 'findingId', 'accidentId']),
    ...rest,
  };
}

async function presentAlerts(call: Call, rows: AlertRow[]): Promise<Alert[]> {
  const [comments, notices] = await Promise.all([
    commentsOn(call, 'alert', rows),
    findAllOwned(call, AlertNotices, {
      where: {
        alertId: rows.filter(({ createdBy }) => createdBy === call.user.id).map(({ id }) => id),
        userId: { [Op.ne]: call.user.id },
      },
      order: ['repeat'],
    }),
  ]);
  const noticesOf = groupBy(notices, ({ alertId }) => alertId);
  return rows.map((row) =>
    presentAlert(row, { comments: comments(row.id), recipients: recipientsIn(noticesOf.get(row.id) ?? []) }),
  );
}

/** Only its author gets the recipients. */
export async function readAlert(call: Call, { id }: { id: string }): Promise<Alert | undefined> {
  return (await presentAlerts(call, [await findAlert(call, id)]))[0];
}

export async function unresolvedAlerts(call: Call, companyId: string): Promise<Alert[]> {
  return presentAlerts(
    call,
    await findAllOwned(call, Alerts, { where: { [Op.and]: [{ companyId }, unresolved, visibleTo(call)] } }),
  );
}

export function listAlerts(call: Call, { input }: Arguments<AlertQuery>): Promise<Page<Alert>> {
  const { state, kind } = input;
  return listPage(call, Alerts, input, {
    equal: { kind, state: state === 'pending' ? undefined : state },
    where: [visibleTo(call), state === 'pending' ? unresolved : {}],
    search: "title || ' ' || body",
    sorts: { date: 'created_at' },
    defaultSort: '-date',
    present: (rows) => presentAlerts(call, rows),
  });
}
