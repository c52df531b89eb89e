import { noticeText, type AlertKind } from '@treile/domain';
import { AlertNotices, Alerts, Users, type AlertRow } from '../../database/models';
import { now } from '../../database/table';
import type { Arguments } from '../../http/endpoint';
import type { Call, Work } from '../../services/context';
import { startJob, type Job } from '../../services/jobs';
import type { NoticeSource } from '../../services/live/hub';
import { announce } from '../../services/live/news';
import { findOwned, lockOwned } from '../../services/records';
import { sql } from '../../services/sql';
import { runWork } from '../../services/timeline/work';
import { ADDRESSED } from './queries';

const MAIL_AFTER_MS = 5000;
const REPEAT_AFTER_MS = 300_000;

/** Others do not even hear that a medical alert changed. */
export function keepAmongItsRoles(work: Work, { kind, targetRoles, createdBy }: AlertRow): void {
  if (kind === 'medical') work.tellOnly({ roles: targetRoles, userId: createdBy });
}

export const mailUnconfirmed: Job = {
  name: 'mail_alert',
  async run(scope, id) {
    const notice = await findOwned(scope, AlertNotices, id);
    const { email, active } = await findOwned(scope, Users, notice.userId);
    if (notice.receivedAt || notice.mailedAt || !active) return;
    const { title, body } = noticeText({ kind: 'medical', title: '' }, notice.repeat);
    await scope.services.mailer.send({
      to: email,
      subject: title,
      body: [`Hay una alerta médica dirigida a usted. ${body}`],
      action: { label: 'Abrir la alerta', url: `${scope.services.publicUrl}/alerts/${notice.alertId}` },
    });
    await notice.update({ mailedAt: now() });
  },
};

/** Whether someone other than the author has changed the alert's state. */
async function isAttendedByRecipient(work: Work, { id, createdBy }: AlertRow): Promise<boolean> {
  const stateChanges = await sql(
    work,
    "SELECT FROM timeline_entries WHERE entity_id = $id AND actor_id <> $createdBy AND data -> 'after' ->> 'state' IS NOT NULL",
    { id, createdBy },
  );
  return stateChanges.length > 0;
}

export const repeatAlert: Job = {
  name: 'repeat_alert',
  run: (scope, id) =>
    runWork(scope, null, async (work) => {
      const alert = await lockOwned(work, Alerts, id);
      if (alert.state === 'resolved' || (await isAttendedByRecipient(work, alert))) return;
      if ((await sendNotices(work, alert)) > 0) work.log('alert', id, 'repeated');
    }),
};

/** Sends an alert to all whom it is meant for. With no `fromSignIn`, the device that raised it, this is its one repeat. */
export async function sendNotices(work: Work, alert: AlertRow, fromSignIn?: string): Promise<number> {
  const notices = await sql<{ id: string; due: boolean }>(
    work,
    `INSERT INTO alert_notices (id, org_id, alert_id, user_id, repeat, muted, confirmed_by, created_at)
     SELECT gen_random_uuid(), alerts.org_id, alerts.id, users.id, $repeat, jsonb_exists(users.muted, alerts.kind || '_alerts'), $has, $at
     FROM alerts JOIN users ON users.org_id = alerts.org_id WHERE alerts.id = $id AND users.active AND ${ADDRESSED}
     ON CONFLICT DO NOTHING RETURNING id, NOT muted AND user_id <> $authorId AS due`,
    { id: alert.id, authorId: alert.createdBy, repeat: !fromSignIn, has: fromSignIn ? [fromSignIn] : [], at: now() },
  );
  keepAmongItsRoles(work, alert);
  await announce(work, { type: 'alert' });
  if (alert.kind === 'medical') {
    await startJob(
      work,
      mailUnconfirmed,
      notices.filter(({ due }) => due).map(({ id }) => id),
      new Date(Date.now() + MAIL_AFTER_MS),
    );
    if (fromSignIn) await startJob(work, repeatAlert, alert.id, new Date(Date.now() + REPEAT_AFTER_MS));
  }
  return notices.length;
}

/** A device is owed the alerts sent since it signed in. */
export const unconfirmedNotices: NoticeSource = async (services, signInIds) => {
  const rows = await sql<{
    signInId: string;
    id: string;
    alertId: string;
    kind: AlertKind;
    title: string;
    repeat: boolean;
  }>(
    { services },
    `SELECT * FROM (
       SELECT DISTINCT ON (sign_ins.id, alert_id) sign_ins.id AS "signInId", notices.id, alert_id AS "alertId", kind, title, repeat, notices.created_at
       FROM sign_ins JOIN users ON users.id = sign_ins.user_id
       JOIN alert_notices AS notices ON notices.user_id = users.id AND notices.created_at >= sign_ins.created_at
       JOIN alerts ON alerts.id = alert_id
       WHERE sign_ins.id = ANY($signInIds) AND sign_ins.id <> ALL(confirmed_by) AND NOT notices.muted AND ${ADDRESSED}
       ORDER BY sign_ins.id, alert_id, repeat DESC
     ) AS owed ORDER BY created_at`,
    { signInIds },
  );
  return rows.map(({ signInId, id, alertId, kind, title, repeat }) => ({
    signInId,
    notice: { type: 'alert', id, alertId, kind, ...noticeText({ kind, title }, repeat) },
  }));
};

/** Confirming a repeat confirms the first sending too. */
export async function confirmNotices(call: Call, { input }: Arguments<{ ids: string[] }>): Promise<void> {
  const authors = await sql<{ userId: string }>(
    call,
    `UPDATE alert_notices AS own SET confirmed_by = own.confirmed_by || $signInId::uuid, received_at = coalesce(own.received_at, now())
     FROM alert_notices AS given JOIN alerts ON alerts.id = given.alert_id
     WHERE given.id = ANY($ids) AND given.user_id = $userId AND own.user_id = $userId AND own.alert_id = given.alert_id
       AND own.repeat <= given.repeat AND $signInId <> ALL(own.confirmed_by)
     RETURNING alerts.created_by AS "userId"`,
    { ids: input.ids, userId: call.user.id, signInId: call.signInId },
  );
  for (const userId of new Set(authors.map((author) => author.userId)))
    await announce(call, { type: 'changed', audience: { roles: [], userId } });
}
