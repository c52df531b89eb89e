import { randomUUID } from 'node:crypto';
import { findingFrom, type FindingInput } from '@treile/domain';
import { CauseNodes, Findings } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { findOwned, lockOwned, updateRecord } from '../../services/records';
import { investigate } from '../accidents/accidents';
import { lockAlert } from '../alerts/queries';
import { restateFindings } from './raise';

/** A finding from an alert, or a corrective action of an investigation. */
export async function raiseFinding(call: WriteCall, { input }: Arguments<FindingInput>): Promise<string> {
  const { id = randomUUID(), sourceId, sourceType, causeNodeId } = input;
  const alert = sourceType === 'alert' ? await lockAlert(call, sourceId) : undefined;
  const source = alert ?? (await investigate(call, sourceId));
  const cause = causeNodeId
    ? await findOwned(call, CauseNodes, causeNodeId, { where: { accidentId: sourceId } })
    : undefined;
  if (await Findings.count({ where: { id }, transaction: call.transaction })) throw problems.duplicate();
  await restateFindings(call, [], [findingFrom(id, input, source, cause?.text)]);
  if (alert) await updateRecord(call, 'alert', alert, { findingId: id }, 'became_finding');
  return id;
}

export async function withdrawAction(call: WriteCall, { id }: Arguments): Promise<void> {
  const { sourceType, sourceId } = await findOwned(call, Findings, id);
  if (sourceType !== 'investigation')
    throw problems.conflict('has_source', 'Solo se retiran así las medidas de una investigación.');
  await investigate(call, sourceId);
  const action = await lockOwned(call, Findings, id);
  await updateRecord(call, 'finding', action, { withdrawnAt: action.withdrawnAt ?? call.deviceAt }, 'withdrawn');
}
