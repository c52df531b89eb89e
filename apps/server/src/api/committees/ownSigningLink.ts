import { signerIdFor } from '@treile/domain';
import { MeetingMinutes } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { problems } from '../../services/problem';
import { findOwned } from '../../services/records';
import { issueDirectLink, reopenRequests } from '../../services/signing/links';
import { lockRequest } from '../../services/signing/requests';
import { runWork } from '../../services/timeline/work';
import { inVisibleCommittee, membersOf } from './queries';

/** The signing link of the caller's own seat, for minutes that await their signature. */
export async function issueOwnSigningLink(call: Call, { id }: Arguments): Promise<{ url: string }> {
  const { committeeId } = await findOwned(call, MeetingMinutes, id, { where: inVisibleCommittee(call, 'committeeId') });
  const ownSeat = (await membersOf(call, [committeeId])).find(({ userId }) => userId === call.user.id);
  if (!ownSeat) throw problems.notFound('Usted no firma esta acta.');
  return runWork(call, call.user, async (work) => {
    const { request, row, kind } = await lockRequest(work, signerIdFor(id, ownSeat.id));
    await reopenRequests(work, kind, row, [request]);
    return issueDirectLink(work, request);
  });
}
