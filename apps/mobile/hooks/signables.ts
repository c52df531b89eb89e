import {
  abridge,
  contentOf,
  dotted,
  factsToSign,
  signableRules,
  type SignableKind,
  type SignableRecord,
  type SignatureRequest,
  type SignedContent,
  type Signer,
} from '@treile/domain';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { saveOnline } from '@/services/saveOnline';
import { sendFirst } from '@/services/queue/sender';
import { toast } from '@/services/toast';
import { collectionOf } from '@/services/writes/signables';
import { partiesIn, useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';
import { holdSignature, type DrawnSignature } from './signing';

/** A record with its kind, as the shared signing components take it. */
export interface Signing<Of extends SignableRecord = SignableRecord> {
  kind: SignableKind;
  record: Of;
}

export function signableListRules<Of extends SignableRecord>(
  kind: SignableKind,
  dateOf: (record: Of) => string,
): ListRules<Of> {
  return {
    collection: collectionOf(kind),
    defaultSort: '-date',
    sorts: { date: dateOf },
    searchText: (record) =>
      `${signableRules[kind].label(record)} ${record.signers.length === 1 ? record.signers[0]?.signerName : ''}`,
    filters: { workerId: ({ signers }, id) => signers.some(({ workerId }) => workerId === id) },
  };
}

export function useSignables<Of extends SignableRecord>(rules: ListRules<Of>, filters: Filters): LoadedList<Of> {
  return useList(rules, { ...filters, companyId: useCompanyId() });
}

export function signingTarget({ kind, record }: Signing): WriteTarget {
  return { recordId: record.id, label: signableRules[kind].label(record) };
}

export function contentFor({ kind, record }: Signing, signer?: Signer): SignedContent {
  return contentOf(kind, factsToSign(kind, record, signer), partiesIn(record.companyId));
}

export async function takeSignature(
  signing: Signing,
  signer: SignatureRequest,
  { drawing, rut }: DrawnSignature,
): Promise<void> {
  const target = signingTarget(signing);
  const body = {
    signerId: signer.id,
    rut,
    content: contentFor(signing, signer),
    signatureKey: await holdSignature(drawing),
  };
  await enqueue(`${signing.kind}.signature`, { ...target, label: dotted(signer.signerName, target.label) }, body);
}

/** A step that needs a connection. Whatever the record still has in the queue goes first. */
export async function stepOnline(
  { kind, record }: Signing,
  step: 'send' | 'withdraw' | 'versions',
): Promise<SignableRecord> {
  await sendFirst(record.id);
  return saveOnline(collectionOf(kind), 'post', `/${collectionOf(kind)}/${record.id}/${step}`);
}

/** Sends each missing signer a link, and names those who have no address. */
export async function sendSigningLinks(signing: Signing): Promise<void> {
  const { signers } = await stepOnline(signing, 'send');
  const unreachedNames = signers
    .filter(({ signedAt, channel }) => !signedAt && !channel)
    .map(({ signerName }) => signerName);
  if (unreachedNames.length === 0) return toast.success('Los enlaces van en camino.');
  toast.info(
    `Sin correo: ${abridge(unreachedNames.join(', '), 120)}. Tome su firma en este equipo o con un código QR.`,
  );
}
