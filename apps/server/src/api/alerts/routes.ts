import {
  alertCreateSchema,
  alertEditSchema,
  alertQuerySchema,
  commentSchema,
  confirmNoticesSchema,
  furthestState,
  usualTargetRoles,
  type AlertInput,
} from '@treile/domain';
import { Alerts, type AlertRow } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import { addComment } from '../../services/comments';
import type { WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { createRecord, updateRecord } from '../../services/records';
import { assertPlace } from '../companies/queries';
import type { ApiModule } from '../module';
import {
  confirmNotices,
  keepAmongItsRoles,
  mailUnconfirmed,
  repeatAlert,
  sendNotices,
  unconfirmedNotices,
} from './notices';
import { findAlert, listAlerts, lockAlert, readAlert, unresolvedAlerts } from './queries';

async function raiseAlert(call: WriteCall, { input }: Arguments<AlertInput>): Promise<string> {
  await assertPlace(call, input);
  const values = {
    targetRoles: usualTargetRoles[input.kind],
    ...input,
    createdBy: call.user.id,
    createdAt: call.deviceAt,
  };
  const alert = await createRecord(call, 'alert', Alerts, values, input.kind === 'medical' ? ['title', 'body'] : []);
  await attachImages(call, 'alert', alert.id, alert.photoKeys);
  if (alert.photoKeys.length > 0) call.log('alert', alert.id, 'attached', { photos: alert.photoKeys.length });
  await sendNotices(call, alert, call.signInId);
  return alert.id;
}

async function follow(call: WriteCall, id: string): Promise<AlertRow> {
  const alert = await lockAlert(call, id);
  keepAmongItsRoles(call, alert);
  return alert;
}

const permission = 'alerts.follow';
const following = { method: 'post', permission, reply: readAlert } as const;

export const alerts: ApiModule = {
  routes: [
    read({ path: '/alerts', permission, schema: alertQuerySchema, run: listAlerts }),
    read({ path: '/alerts/:id', permission, run: readAlert }),
    write({
      ...following,
      path: '/alerts',
      permission: 'alerts.raise',
      schema: alertCreateSchema,
      status: 201,
      run: raiseAlert,
    }),
    write({
      ...following,
      method: 'patch',
      path: '/alerts/:id',
      schema: alertEditSchema,
      async run(call, { id, input }) {
        const alert = await follow(call, id);
        await updateRecord(call, 'alert', alert, { state: furthestState(alert.state, input.state) }, input.state);
      },
    }),
    write({
      ...following,
      path: '/alerts/:id/comments',
      schema: commentSchema,
      run: (call, { id, input }) => follow(call, id).then(() => addComment(call, 'alert', id, input)),
    }),
    read({
      path: '/alert-notices',
      permission,
      run: async ({ services, signInId }) => ({
        items: (await unconfirmedNotices(services, [signInId])).map(({ notice }) => notice),
      }),
    }),
    read({
      method: 'post',
      path: '/alert-notices/confirm',
      permission,
      schema: confirmNoticesSchema,
      run: confirmNotices,
    }),
  ],
  readers: { alert: whoeverFinds(findAlert) },
  fieldPack: { alerts: { permission, load: unresolvedAlerts } },
  jobs: [mailUnconfirmed, repeatAlert],
};
