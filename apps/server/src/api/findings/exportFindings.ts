import {
  chileDay,
  findingStateLabels,
  formatNumber,
  severityLabels,
  type FindingQuery,
  type FindingState,
} from '@treile/domain';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { severityTones, type Tone } from '../../services/pdf/theme';
import { problems } from '../../services/problem';
import { buildCompanySheets } from '../../services/sheets/companySheets';
import { storeWorkbook, type Export } from '../../services/sheets/storeWorkbook';
import { lookUpNames } from '../../services/signing/parties';
import { listFindings } from './queries';

const MAX_ROWS = 50_000;
const stateTones: Record<FindingState, Tone> = {
  open: 'neutral',
  in_progress: 'yellow',
  overdue: 'red',
  closed: 'green',
};

export async function exportFindings(
  call: Call,
  { input }: Arguments<FindingQuery & { companyId: string }>,
): Promise<Export> {
  const { items, nextCursor } = await listFindings(call, { input: { ...input, cursor: undefined, limit: MAX_ROWS } });
  if (nextCursor)
    throw problems.invalid(`Se pueden exportar hasta ${formatNumber(MAX_ROWS)} hallazgos. Use un filtro.`);
  const nameOf = await lookUpNames(call, [
    input.companyId,
    ...items.flatMap(({ siteId, ownerId, closedBy }) => [siteId, ownerId, closedBy]),
  ]);
  const sheets = await buildCompanySheets(call, input.companyId, { 'Exportado el': { day: chileDay() } }, [
    {
      name: 'Hallazgos',
      columns: {
        Hallazgo: 50,
        Requisito: 40,
        'Centro de trabajo': 22,
        Gravedad: 12,
        Responsable: 22,
        Detectado: 12,
        Plazo: 12,
        Estado: 12,
        Cierre: 12,
        'Cerrado por': 22,
        'Nota de cierre': 40,
      },
      rows: items.map((finding) => [
        finding.description,
        finding.requirement,
        nameOf(finding.siteId),
        { text: severityLabels[finding.severity], tone: severityTones[finding.severity] },
        nameOf(finding.ownerId),
        { day: chileDay(finding.createdAt) },
        { day: finding.dueDate },
        { text: findingStateLabels[finding.state], tone: stateTones[finding.state] },
        finding.closedAt && { day: chileDay(finding.closedAt) },
        nameOf(finding.closedBy),
        finding.closingNote,
      ]),
    },
  ]);
  return storeWorkbook(call, `Hallazgos ${nameOf(input.companyId)} ${chileDay()}`, sheets);
}
