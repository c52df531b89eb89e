import type { Accident } from '../accidents/accident';
import type { Result } from '../audits/audit';
import type { Committee } from '../committees';
import type { Day, Instant } from '../dates';
import type { PublishedMatrix } from '../iper/published';
import type { WorkProgramme } from '../signables/programme';
import type { Handout } from '../signables/receipt';

export const readinessLabels = {
  missing: 'Sin evidencia',
  expired: 'Vencido',
  check_on_site: 'Revisar en terreno',
  evidenced: 'Con evidencia',
  not_applicable: 'No aplica',
} as const;
export type ReadinessStatus = keyof typeof readinessLabels;

export interface RecordLink {
  title: string;
  path: string;
}

export interface Verdict {
  status: ReadinessStatus;
  reason: string;
  records: RecordLink[];
}

export interface ReadinessItem extends Verdict {
  item: number;
  section: string;
  text: string;
  reference: string | null;
  fix: RecordLink;
}

export interface Readiness {
  id: string;
  companyId: string;
  headcount: number;
  items: ReadinessItem[];
}

export const NOT_A_RULING = 'Muestra la evidencia registrada en Treile. No declara que la empresa cumpla la ley.';

export interface Workplace {
  /** Null for the workers who have no site. */
  id: string | null;
  name: string;
  headcount: number;
}

export type ProgrammeFacts = Pick<
  WorkProgramme,
  'id' | 'matrixId' | 'matrixVersionId' | 'matrixName' | 'dueOn' | 'signedAt' | 'evaluatedOn' | 'measures'
> & { createdAt: Instant };

/** What a company's records say. People are its active workers. */
export interface CompanyRecords {
  today: Day;
  headcount: number;
  sites: Workplace[];
  people: Record<'active' | 'qualified' | 'uninformed' | 'outdated' | 'thinlyInformed' | 'withRegulation', number>;
  ppe: Record<'equipped' | 'unsigned' | 'overdue' | 'uncertified' | 'trained' | 'tested', number>;
  uncoveredPositions: string[];
  matrices: PublishedMatrix[];
  /** Newest first. */
  programmes: ProgrammeFacts[];
  documents: Handout[];
  /** Newest first. */
  committees: Committee[];
  /** Workers who signed a committee course. */
  oriented: string[];
  lastDrill?: { id: string; date: Day };
  /** Of the last 12 months, commuting aside, newest first. */
  accidents: (Pick<Accident, 'id' | 'kind' | 'occurredAt'> & { investigated: boolean })[];
  monthsLacking: Record<'headcount' | 'split', Day[]>;
  /** The latest signed DS 44 audit. */
  audit?: { id: string; day: Day; results: Record<string, Result> };
}

/** Null when the records say nothing, and the audit's answer is shown. */
export type Rule = (records: CompanyRecords) => Verdict | null;

const verdict =
  (status: ReadinessStatus) =>
  (reason: string, ...records: RecordLink[]): Verdict => ({ status, reason, records });
export const verdicts = {
  evidenced: verdict('evidenced'),
  expired: verdict('expired'),
  missing: verdict('missing'),
  onSite: verdict('check_on_site'),
  exempt: verdict('not_applicable'),
};

/** The worst of several, with the reasons and records of all that share its status. */
export function worstOf(all: Verdict[]): Verdict | null {
  const status = (Object.keys(readinessLabels) as ReadinessStatus[]).find((each) =>
    all.some((one) => one.status === each),
  );
  const worst = all.filter((one) => one.status === status);
  return status
    ? {
        status,
        reason: [...new Set(worst.map(({ reason }) => reason))].join(' '),
        records: worst.flatMap(({ records }) => records),
      }
    : null;
}
