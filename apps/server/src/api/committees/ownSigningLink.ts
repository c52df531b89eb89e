import { findOwnPendingRequest } from '@treile/domain';
import { MeetingMinutes } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { problems } from '../../services/problem';
import { findOwned } from '../../services/records';
import { issueDirectLink, reopenRequests } from '../../services/signing/links';
import { lockRequest, requestsFor } from '../../services/signing/requests';
import { runWork } from '../../services/timeline/work';
import { inVisibleCommittee } from './queries';

/** The link of the pending signature that is addressed to the caller's e-mail: the one that they would get by mail. */
export async function issueOwnSigningLink(call: Call, { id }: Arguments): Promise<{ url: string }> {
  await findOwned(call, MeetingMinutes, id, { where: inVisibleCommittee(call, 'committeeId') });
  const ownRequest = findOwnPendingRequest(await requestsFor(call, id), call.user);
  if (!ownRequest) throw problems.notFound('Esta acta no espera una firma suya.');
  return runWork(call, call.user, async (work) => {
    const { request, row, kind } = await lockRequest(work, ownRequest.id);
    await reopenRequests(work, kind, row, [request]);
    return issueDirectLink(work, request, { own: true });
  });
}
