import { readFile } from 'node:fs/promises';
import { EMPTY_SIGNATURE_MESSAGE, type EntityType, type SignedContent, type SignInput } from '@treile/domain';
import { Users, type FileRow } from '../../database/models';
import type { Signable, WriteCall } from '../context';
import { attachImages } from '../files/attachments';
import { showsSignature } from '../files/images';
import { filePath } from '../files/store';
import { problems } from '../problem';
import { lockOwned, updateRecord } from '../records';
import { acceptContent } from './acceptContent';
import { issueProof, type SignedRecord } from './proofs';

interface Signing {
  signable: Signable;
  record: SignedRecord;
  /** The record's content as it stands on the server. */
  current: SignedContent;
  /** The signer's part in the record, printed under their name. */
  capacity: string;
}

/** A user's RUT is asked once and remembered. */
async function signerRut(call: WriteCall, given: string | undefined): Promise<string> {
  const rut = given ?? call.user.rut;
  if (!rut) throw problems.invalid('Escriba su RUT para firmar.', 'rut');
  if (rut !== call.user.rut) await updateRecord(call, 'user', await lockOwned(call, Users, call.user.id), { rut });
  return rut;
}

export async function attachDrawing(
  call: WriteCall,
  kind: EntityType,
  recordId: string,
  signatureKey: string,
): Promise<FileRow> {
  const [drawing] = await attachImages(call, kind, recordId, [signatureKey]);
  if (!drawing || !(await showsSignature(await readFile(filePath(call.services, drawing)))))
    throw problems.invalid(EMPTY_SIGNATURE_MESSAGE, 'signatureKey');
  return drawing;
}

/** Signs a record whose only signer is the caller. The record must be locked. */
export async function signAsUser(
  call: WriteCall,
  { signable, record, current, capacity }: Signing,
  input: SignInput,
): Promise<void> {
  const { user, ip, device, deviceAt: signedAt } = call;
  const { signatureKey } = input;
  const drawing = await attachDrawing(call, signable.kind, record.id, signatureKey);
  const content = await acceptContent(call, current, input.content);
  const signer = { signerName: user.name, signerRut: await signerRut(call, input.rut) };
  const { contentHash } = await issueProof(call, signable, record, content, [
    { ...signer, signerEmail: user.email, capacity, signatureKey, signedAt, ip, device },
  ]);
  call.log(signable.kind, record.id, 'signed', { ...signer, contentHash, signatureSha256: drawing.sha256 });
}
