import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { factsToSign, signableRules, type DeviceSignature, type SigningState } from '@treile/domain';
import type { AnyObject } from 'yup';
import { SignatureRequests, type SignableRow } from '../../database/models';
import { now } from '../../database/table';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import {
  createRecord,
  findOwned,
  lockOwned,
  onDuplicate,
  pick,
  setArchived,
  updateRecord,
} from '../../services/records';
import { acceptContent } from '../../services/signing/acceptContent';
import { checkSignerRut, takeSignature } from '../../services/signing/collect';
import { reopenRequests, sendLinks } from '../../services/signing/links';
import { contentFor, requestsFor, seatSigners, voidRequests } from '../../services/signing/requests';
import { attachDrawing } from '../../services/signing/signAsUser';
import type { SignableResource } from './definition';

export type Operation<Input = unknown> = (
  resource: SignableResource,
  call: WriteCall,
  args: Arguments<Input>,
) => Promise<string | void>;

const firstState = ({ signing }: SignableResource): SigningState =>
  signableRules[signing.kind].drafted ? 'draft' : 'pending_signatures';

async function lockIn(
  states: SigningState[],
  { signing }: SignableResource,
  call: WriteCall,
  id: string,
): Promise<SignableRow> {
  const row = await lockOwned(call, signing.table, id);
  if (states.includes(row.state)) return row;
  if (row.state === 'signed') throw problems.locked();
  throw states.includes('signed')
    ? problems.conflict('not_signed', 'El registro aún no está firmado.')
    : problems.conflict(
        'wrong_state',
        row.state === 'draft'
          ? 'El registro está en borrador.'
          : 'El registro ya se envió a firma. Devuélvalo a borrador para cambiarlo.',
      );
}

export const create: Operation<AnyObject> = async (resource, call, { input }) => {
  const { signing } = resource;
  const row = await createRecord(call, signing.kind, signing.table, {
    ...(await resource.create.values(call, input)),
    state: firstState(resource),
  });
  if (row.state !== 'draft') await seatSigners(call, signing, row);
  return row.id;
};

export const edit: Operation<AnyObject> = async (resource, call, { id, input }) => {
  const { signing } = resource;
  const row = await lockIn([firstState(resource)], resource, call, id);
  await updateRecord(call, signing.kind, row, (await resource.edit?.values(call, input, row)) ?? {});
  const voided = (await requestsFor(call, id)).some(
    (request) => request.content && !isDeepStrictEqual(request.content.facts, factsToSign(signing.kind, row, request)),
  );
  if (voided) throw problems.conflict('has_signatures', 'Ya hay firmas, y lo que se firmó no se puede cambiar.');
  if (row.state !== 'draft') await seatSigners(call, signing, row);
};

export const remove: Operation = async (resource, call, { id }) => {
  const row = await lockIn([firstState(resource)], resource, call, id);
  const requests = await requestsFor(call, id);
  if (requests.some(({ state }) => state === 'signed'))
    throw problems.conflict('has_signatures', 'Un registro con firmas no se puede eliminar.');
  await voidRequests(call, requests);
  call.log(resource.signing.kind, id, 'deleted', { before: row.get({ plain: true }) });
  await row.destroy({ transaction: call.transaction });
};

/** If the person signed by link while this signature waited offline, the first stands and this one is not needed. */
export const signOnDevice: Operation<DeviceSignature> = async ({ signing }, call, { id, input }) => {
  const row = await lockOwned(call, signing.table, id);
  const request = await findOwned(call, SignatureRequests, input.signerId, { where: { targetId: id } }).catch(
    (error: unknown) => {
      throw row.state === 'signed' ? problems.locked() : error;
    },
  );
  const drawing = await attachDrawing(call, signing.kind, id, input.signatureKey);
  if (request.state === 'signed') return;
  const content = await acceptContent(call, await contentFor(call, request, row), input.content);
  const signer = {
    signerName: content.parties[request.workerId ?? '']?.name ?? request.signerName,
    signerRut: checkSignerRut(request, content, input.rut),
  };
  await takeSignature(
    call,
    { kind: signing, row, request },
    { ...signer, ...pick(call, ['ip', 'device']), drawing, content },
  );
};

/** Freezes a draft, and sends a link to everyone who is missing and can be reached. */
export const send: Operation = async (resource, call, { id }) => {
  const { signing } = resource;
  const row = await lockIn(['draft', 'pending_signatures'], resource, call, id);
  if (row.state === 'draft') {
    await resource.onSend?.(call, row);
    await updateRecord(call, signing.kind, row, { state: 'pending_signatures' }, 'sent');
    await seatSigners(call, signing, row);
  }
  const missing = (await requestsFor(call, id)).filter(({ state }) => state !== 'signed');
  await reopenRequests(call, signing, row, missing);
  await sendLinks(call, missing);
};

export const recall: Operation = async (resource, call, { id }) => {
  const row = await lockIn(['pending_signatures'], resource, call, id);
  await voidRequests(call, await requestsFor(call, id));
  await updateRecord(call, resource.signing.kind, row, { state: 'draft' }, 'recalled');
  await resource.onRecall?.(call, row);
};

export const startVersion: Operation = async (resource, call, { id }) => {
  const { signing } = resource;
  const signed = await lockIn(['signed'], resource, call, id);
  const fresh = {
    id: randomUUID(),
    state: firstState(resource),
    version: signed.version + 1,
    previousId: id,
    createdAt: now(),
  };
  const row = await signing.table
    .create(
      {
        ...signed.get({ plain: true }),
        signedAt: null,
        supersededAt: null,
        archivedAt: null,
        ...resource.freshVersion,
        ...fresh,
      },
      { transaction: call.transaction },
    )
    .catch(onDuplicate('previousId', 'Este registro ya tiene una versión más reciente.'));
  if (row.state !== 'draft') await seatSigners(call, signing, row);
  for (const recordId of [id, row.id])
    call.log(signing.kind, recordId, 'versioned', { version: row.version, previousId: id, nextId: row.id });
  return row.id;
};

export const archive: Operation<{ archived: boolean }> = async (resource, call, { id, input }) =>
  setArchived(call, resource.signing.kind, await lockIn(['signed'], resource, call, id), input.archived);
