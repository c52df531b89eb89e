import type { Accident, AccidentInput, CauseNode, NodeInput, SignedContent } from '@treile/domain';
import { Account } from './client';
import { signatureFor, type CompanyWithSite } from './records';
import { createWorker } from './workforce';

export type ReadAccident = Accident & { content: SignedContent };

export async function createAccident(
  account: Account,
  company: CompanyWithSite,
  details: Partial<AccidentInput> = {},
): Promise<ReadAccident> {
  return account.post('/accidents', {
    companyId: company.id,
    siteId: company.site.id,
    workerId: details.workerId ?? (await createWorker(account, company)).id,
    kind: 'work',
    occurredAt: new Date(),
    description: 'Cayó de la escala al cambiar una luminaria.',
    ...details,
  });
}

export function addCause(
  account: Account,
  accident: { id: string },
  text: string,
  details: Partial<NodeInput> = {},
): Promise<CauseNode> {
  return account.post('/cause-nodes', { accidentId: accident.id, text, ...details });
}

const LONG_FACTS = [
  'El trabajador subió a la plataforma del segundo nivel sin enganchar el arnés a la línea de vida',
  'La baranda había sido retirada el día anterior para descargar moldajes y nadie quedó a cargo de reponerla',
  'El procedimiento de TRABAJO EN ALTURA no indica quién autoriza retirar una protección colectiva',
];

export async function growTree(account: Account, accident: { id: string }, size: number): Promise<CauseNode[]> {
  const nodes: CauseNode[] = [];
  for (let index = 0; index < size; index += 1) {
    const parentId = nodes[Math.floor((index - 1) / 1.7)]?.id;
    const otherEffectIds = index % 13 === 12 ? [nodes[index - 9]!.id] : [];
    const kind = index > size * 0.85 ? 'root' : index % 3 ? 'cause' : 'fact';
    nodes.push(
      await addCause(account, accident, `${LONG_FACTS[index % 3]} (${index + 1}).`, {
        parentId,
        otherEffectIds,
        kind,
        permanent: index % 4 === 2,
      }),
    );
  }
  return nodes;
}

export async function signReport(account: Account, { id }: { id: string }): Promise<ReadAccident> {
  return account.post(`/accidents/${id}/oirl`, await signatureFor(account, await account.get(`/accidents/${id}`)));
}

export async function closeAccident(account: Account, accident: { id: string }): Promise<ReadAccident> {
  await addCause(account, accident, 'Fractura de muñeca');
  return signReport(account, accident);
}
