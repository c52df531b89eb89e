import { randomUUID } from 'node:crypto';
import {
  buildObservedFinding,
  canWithdrawFinding,
  findingFrom,
  getFollowUpChanges,
  type FindingInput,
  type ObservationInput,
  type RaisedFinding,
} from '@treile/domain';
import { CauseNodes, Findings } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { problems } from '../../services/problem';
import { findOwned, lockOwned, updateRecord } from '../../services/records';
import { investigate } from '../accidents/accidents';
import { lockAlert } from '../alerts/queries';
import { assertPlace } from '../companies/queries';
import { restateFindings } from './raise';

async function insertFinding(call: WriteCall, finding: RaisedFinding): Promise<void> {
  if (await Findings.count({ where: { id: finding.id }, transaction: call.transaction })) throw problems.duplicate();
  await restateFindings(call, [], [finding]);
}

export async function recordObservation(call: WriteCall, { input }: Arguments<ObservationInput>): Promise<string> {
  const { id = randomUUID() } = input;
  await assertPlace(call, input);
  await attachImages(call, 'finding', id, input.photoKeys);
  await insertFinding(call, buildObservedFinding(id, input));
  return id;
}

/** A finding from an alert, or a corrective action of an investigation. */
export async function raiseFinding(call: WriteCall, { input }: Arguments<FindingInput>): Promise<string> {
  const { id = randomUUID(), sourceId, sourceType, causeNodeId } = input;
  const alert = sourceType === 'alert' ? await lockAlert(call, sourceId) : undefined;
  const source = alert ?? (await investigate(call, sourceId));
  const cause = causeNodeId
    ? await findOwned(call, CauseNodes, causeNodeId, { where: { accidentId: sourceId } })
    : undefined;
  await insertFinding(call, findingFrom(id, input, source, cause?.text));
  if (alert) await updateRecord(call, 'alert', alert, getFollowUpChanges(alert, { findingId: id }), 'became_finding');
  else call.log('accident', sourceId, 'action_added', { description: input.description });
  return id;
}

export async function withdrawFinding(call: WriteCall, { id }: Arguments): Promise<void> {
  const { sourceType, sourceId } = await findOwned(call, Findings, id);
  if (!canWithdrawFinding(sourceType))
    throw problems.conflict('has_source', 'Este hallazgo se retira desde el registro que lo originó.');
  if (sourceType === 'investigation') await investigate(call, sourceId);
  const action = await lockOwned(call, Findings, id);
  await updateRecord(call, 'finding', action, { withdrawnAt: action.withdrawnAt ?? call.deviceAt }, 'withdrawn');
}
