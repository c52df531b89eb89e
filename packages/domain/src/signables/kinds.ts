import { partiesOf, partyName, type PartyLookup, type SignedContent } from '../signing';
import { minutesRules } from './minutes';
import { ppeRules } from './ppe';
import { programmeRules } from './programme';
import { receiptRules } from './receipt';
import type { SignableRules, Signer, Statement, StatementSection } from './record';
import { riskNoticeRules } from './riskNotice';
import { trainingRules } from './training';
import { witnessRules } from './witness';

const rules = {
  minutes: minutesRules,
  ppe_delivery: ppeRules,
  training_session: trainingRules,
  witness_statement: witnessRules,
  risk_notice: riskNoticeRules,
  document_receipt: receiptRules,
  work_programme: programmeRules,
};

export type SignableKind = keyof typeof rules;
export const signableRules: Record<SignableKind, SignableRules<object, object>> = rules;

const PARTY_KEYS = new Set(['companyId', 'siteId', 'workerId', 'ownerId']);

export function partyIdsIn(facts: unknown): string[] {
  if (!facts || typeof facts !== 'object') return [];
  return [
    ...new Set(
      Object.entries(facts).flatMap(([key, value]) =>
        PARTY_KEYS.has(key) && value ? String(value) : partyIdsIn(value),
      ),
    ),
  ];
}

type Identified = { id: string; companyId: string };

export function factsToSign(
  kind: SignableKind,
  record: Identified,
  signer: Pick<Signer, 'workerId'> = { workerId: null },
): Identified {
  return { id: record.id, companyId: record.companyId, ...signableRules[kind].facts(record, signer) };
}

export function contentOf<Facts>(kind: string, facts: Facts, lookUp: PartyLookup): SignedContent<Facts> {
  return { format: 1, kind, facts, parties: partiesOf(partyIdsIn(facts), lookUp) };
}

export type ReadStatement = Omit<Statement, 'sections'> & { sections: StatementSection[] };

export function statementOf(content: SignedContent): ReadStatement {
  const statement = signableRules[content.kind as SignableKind].statement(content.facts as object, (id) =>
    partyName(content, id),
  );
  return { ...statement, sections: statement.sections.filter((section) => section !== false) };
}

/** A table's rows for a narrow screen: the first cell, then each of the others with its title. */
export function stackedRows([titles = [], ...rows]: string[][] = []): { title: string; details: string[] }[] {
  return rows.map(([title = '', ...cells]) => ({
    title,
    details: cells.flatMap((cell, index) => (cell ? `${titles[index + 1]}: ${cell}` : [])),
  }));
}
