import {
  deviceSignatureSchema,
  signableRules,
  workerAsSigner,
  type DeviceSignature,
  type SignableKind,
  type SignableRecord,
  type SignatureRequest,
  type Signer,
} from '@treile/domain';
import type { Collection, RecordTypes } from '@/stores/records';
import type { RecordView, WriteKind } from './kind';

export type SignableCollection = { [C in Collection]: RecordTypes[C] extends SignableRecord ? C : never }[Collection];

export const collectionOf = (kind: SignableKind): SignableCollection =>
  signableRules[kind].collection as SignableCollection;

export function asRequests(targetType: SignableKind, targetId: string, signers: Signer[]): SignatureRequest[] {
  const unasked = {
    state: 'pending',
    channel: null,
    sentAt: null,
    expiresAt: null,
    signedAt: null,
    declineReason: null,
  } as const;
  return signers.map((signer) => ({ ...signer, ...unasked, targetType, targetId, label: '' }));
}

export function workerSigners(view: RecordView, recordId: string, workerIds: string[]): Signer[] {
  return workerIds.flatMap((id) => view.get('workers', id) ?? []).map((worker) => workerAsSigner(recordId, worker));
}

/** The shared part of a record that was just made on this device. */
export function newSignable(kind: SignableKind, id: string, companyId: string, signers: Signer[]): SignableRecord {
  const unsigned = {
    state: 'pending_signatures',
    version: 1,
    previousId: null,
    nextId: null,
    supersededAt: null,
    archivedAt: null,
    proof: null,
    pdfKey: null,
  } as const;
  return { ...unsigned, id, companyId, signers: asRequests(kind, id, signers) };
}

function signatureWrite(kind: SignableKind): WriteKind<DeviceSignature> {
  const collection = collectionOf(kind);
  return {
    collection,
    method: 'post',
    path: ({ recordId }) => `/${collection}/${recordId}/signatures`,
    schema: deviceSignatureSchema,
    describe: () => 'Firma',
    signs: true,
    apply(view, { recordId, body, madeAt, refusal }) {
      if (refusal) return;
      view.change(collection, recordId, (record) => {
        const signers = record.signers.map((signer) =>
          signer.id === body.signerId && !signer.signedAt
            ? { ...signer, state: 'signed' as const, signedAt: madeAt }
            : signer,
        );
        const complete = kind !== 'training_session' && signers.every(({ signedAt }) => signedAt);
        return { signers, state: complete ? ('signed' as const) : record.state };
      });
    },
    fileKeys: ({ signatureKey }) => [signatureKey],
  };
}

export function deletionWrite(collection: Collection): WriteKind<object> {
  return {
    collection,
    method: 'delete',
    path: ({ recordId }) => `/${collection}/${recordId}`,
    describe: () => 'Eliminación',
    apply: (view, { recordId, refusal }) => refusal || view.remove(collection, recordId),
  };
}

/** `<kind>.signature` and `<kind>.delete`, for every kind of record that people sign. */
export const signableWrites = Object.fromEntries(
  (Object.keys(signableRules) as SignableKind[]).flatMap((kind) => [
    [`${kind}.signature`, signatureWrite(kind)],
    [`${kind}.delete`, deletionWrite(collectionOf(kind))],
  ]),
) as Record<`${SignableKind}.signature`, WriteKind<DeviceSignature>> &
  Record<`${SignableKind}.delete`, WriteKind<object>>;
