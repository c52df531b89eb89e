import {
  accidentFormSchema,
  getFollowUpChanges,
  lacksWorker,
  NEEDS_WORKER,
  reportIdFor,
  type AccidentEdit,
  type AccidentInput,
  type SignInput,
} from '@treile/domain';
import { Accidents, Alerts, Workers, type AccidentRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { problems } from '../../services/problem';
import { assertOwned, createRecord, lockOwned, pick, setArchived, updateRecord } from '../../services/records';
import { signAsUser } from '../../services/signing/signAsUser';
import { lockAlert } from '../alerts/queries';
import { assertPlace } from '../companies/queries';
import { readAccident } from './queries';
import { oirlReport } from './report';

const REPORTED_FIELDS = Object.keys(accidentFormSchema.fields) as (keyof typeof accidentFormSchema.fields)[];

async function checkReferences(
  call: WriteCall,
  accident: Pick<AccidentInput, 'companyId' | 'siteId' | 'workerId' | 'kind'>,
): Promise<void> {
  if (lacksWorker(accident)) throw problems.invalid(NEEDS_WORKER, 'workerId');
  await assertPlace(call, accident);
  await assertOwned(call, Workers, [accident.workerId], { companyId: accident.companyId });
}

async function lockUnsigned(call: WriteCall, id: string): Promise<AccidentRow> {
  const accident = await lockOwned(call, Accidents, id);
  if (accident.state === 'closed') throw problems.locked();
  return accident;
}

async function lockClosed(call: WriteCall, id: string): Promise<AccidentRow> {
  const accident = await lockOwned(call, Accidents, id);
  if (accident.state !== 'closed') throw problems.conflict('not_signed', 'El informe aún no está firmado.');
  return accident;
}

/** Locks an accident for work on its tree, statements or actions. The first such work starts the investigation. */
export async function investigate(call: WriteCall, id: string): Promise<AccidentRow> {
  const accident = await lockUnsigned(call, id);
  await updateRecord(call, 'accident', accident, { state: 'investigating' }, 'investigating');
  return accident;
}

export async function reportAccident(call: WriteCall, { input }: Arguments<AccidentInput>): Promise<string> {
  await checkReferences(call, input);
  const { id, photoKeys } = await createRecord(call, 'accident', Accidents, input);
  await attachImages(call, 'accident', id, photoKeys);
  if (input.alertId) {
    const alert = await lockAlert(call, input.alertId);
    if (alert.companyId !== input.companyId) throw problems.notFound();
    await updateRecord(call, 'alert', alert, getFollowUpChanges(alert, { accidentId: id }), 'became_accident');
  }
  return id;
}

export async function editAccident(call: WriteCall, { id, input }: Arguments<AccidentEdit>): Promise<void> {
  const accident = await lockOwned(call, Accidents, id);
  const { steps = {}, ...values } = input;
  await checkReferences(call, { ...pick(accident, ['companyId', 'siteId', 'workerId', 'kind']), ...values });
  if ((await updateRecord(call, 'accident', accident, pick(values, REPORTED_FIELDS))) && accident.state === 'closed')
    throw problems.locked();
  await attachImages(call, 'accident', id, values.photoKeys ?? []);
  await updateRecord(call, 'accident', accident, values);
  await accident.update({ steps: { ...accident.steps, ...steps } }, { transaction: call.transaction });
  for (const [step, at] of Object.entries(steps)) call.log('accident', id, 'step', { step, at });
}

export async function deleteAccident(call: WriteCall, { id }: Arguments): Promise<void> {
  const { transaction } = call;
  const row = await lockUnsigned(call, id);
  const { reports, statements, actions, content } = await readAccident(call, { id });
  if (reports.length > 0)
    throw problems.conflict('has_signatures', 'Un accidente con informe firmado no se puede eliminar.');
  if (statements.length + actions.length > 0)
    throw problems.conflict('in_use', 'No se puede eliminar mientras tenga declaraciones o medidas correctivas.');
  await Alerts.update({ accidentId: null }, { where: { companyId: row.companyId, accidentId: id }, transaction });
  await row.destroy({ transaction });
  call.log('accident', id, 'deleted', { before: content.facts });
}

export async function signReport(call: WriteCall, { id, input }: Arguments<SignInput>): Promise<void> {
  const accident = await lockUnsigned(call, id);
  const { companyId, version, nodes, content } = await readAccident(call, { id });
  if (nodes.length === 0) throw problems.conflict('no_causes', 'Para firmar el informe, construya el árbol de causas.');
  const record = { id: reportIdFor(id, version), companyId, previousId: reportIdFor(id, version - 1) };
  await signAsUser(
    call,
    { signable: oirlReport, record, current: content, capacity: 'Responsable de la investigación' },
    input,
  );
  await updateRecord(call, 'accident', accident, { state: 'closed' }, 'closed');
}

export async function reopenReport(call: WriteCall, { id }: Arguments): Promise<void> {
  const accident = await lockClosed(call, id);
  const version = accident.version + 1;
  await accident.update({ state: 'investigating', version, archivedAt: null }, { transaction: call.transaction });
  call.log('accident', id, 'versioned', { version });
}

export async function archiveAccident(call: WriteCall, { id, input }: Arguments<{ archived: boolean }>): Promise<void> {
  await setArchived(call, 'accident', await lockClosed(call, id), input.archived);
}
