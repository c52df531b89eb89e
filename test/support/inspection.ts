import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import type { Archive, IperMatrix, WorkProgramme } from '@treile/domain';
import { fromBuffer, type Entry, type ZipFile } from 'yauzl';
import { Account } from './client';
import { createMatrix, publish, risks } from './iper';
import { SIGNER_RUT } from './records';
import { until } from './until';

export async function publishFor(
  account: Account,
  company: { id: string },
  jobPosition: string,
  count = 3,
): Promise<IperMatrix> {
  return publish(
    account,
    await createMatrix(
      account,
      company,
      risks(count).map((row) => ({ ...row, jobPosition })),
    ),
  );
}

export function draftProgramme(account: Account, matrix: { id: string }, details: object = {}): Promise<WorkProgramme> {
  return account.post('/work-programmes', {
    matrixId: matrix.id,
    approverName: 'Gloria Ejemplo',
    approverRut: SIGNER_RUT,
    ...details,
  });
}

/** Asks for a zip, waits for it, and gives its download link. */
export async function readyArchive(
  account: Account,
  path: string,
  body: object = {},
): Promise<Archive & { url: string }> {
  const { id } = await account.post(path, body);
  const archive = await until('the zip', () =>
    account.get<Archive>(`${path}/${id}`).then((found) => found.size !== null && found),
  );
  return { ...archive, ...(await account.post(`${path}/${id}/link`)) };
}

export async function unzip(bytes: ArrayBuffer | Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify<Buffer, ZipFile>(fromBuffer)(Buffer.from(bytes as ArrayBuffer));
  const entries: Entry[] = [];
  await once(
    zip.on('entry', (entry) => entries.push(entry)),
    'end',
  );
  const contentOfEntry = async (entry: Entry) => [
    entry.fileName,
    await buffer((await promisify(zip.openReadStream.bind(zip))(entry))!),
  ];
  return Object.fromEntries(await Promise.all(entries.map(contentOfEntry)));
}
