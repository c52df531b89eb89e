import {
  accidentKindLabels,
  claimName,
  criterionLabels,
  formatDay,
  formatInstant,
  formatNumber,
  mustStopAndNotify,
  nodeNumber,
  OIRL_TITLE,
  partyName,
  severityLabels,
  urgentStepLabels,
  type AccidentFacts,
  type SignedContent,
  type UrgentStep,
} from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import * as block from '../../services/pdf/blocks';
import { textTable } from '../../services/pdf/table';
import type { Signable } from '../../services/signing/signable';
import { treeFigure } from './treeFigure';

type Report = SignedContent<AccidentFacts>;

function listing(heading: string, titles: string[], rows: string[][], none: string): Content {
  return rows.length > 0
    ? textTable(block.sectionHeading(heading), [titles, ...rows])
    : block.together(block.sectionHeading(heading), none);
}

function particulars(content: Report): Content {
  const { kind, workerId, siteId, occurredAt, fatal, criteria, diatFolio, lostDays, chargedDays } = content.facts;
  const hurt = kind !== 'incident';
  return block.factsGrid({
    Tipo: accidentKindLabels[kind],
    'Fecha y hora': formatInstant(occurredAt),
    'Centro de trabajo': siteId && partyName(content, siteId),
    'Persona afectada': workerId && partyName(content, workerId),
    RUT: workerId && content.parties[workerId]?.rut,
    [`Folio ${claimName(kind)}`]: hurt && (diatFolio || 'Sin registrar'),
    'Días perdidos a la firma': hurt && formatNumber(lostDays),
    'Días cargo': chargedDays > 0 && formatNumber(chargedDays),
    Gravedad: [...(fatal ? ['Fatal'] : []), ...criteria.map((criterion) => criterionLabels[criterion])].join('. '),
  });
}

function urgentSteps({ steps }: AccidentFacts): Content {
  const rows = Object.entries(urgentStepLabels).map(([step, label]) => {
    const doneAt = steps[step as UrgentStep];
    return [label, doneAt ? formatInstant(doneAt) : 'Sin registrar'];
  });
  return textTable(block.sectionHeading('Suspensión y avisos'), [['Paso', 'Hecho'], ...rows]);
}

function conclusions(content: Report): Content[] {
  const { nodes, actions } = content.facts;
  return [
    listing(
      'Causas raíz',
      ['Hecho', 'Causa'],
      nodes.filter(({ kind }) => kind === 'root').map(({ id, text }) => [String(nodeNumber(nodes, id)), text]),
      'Ningún hecho se marcó como causa raíz.',
    ),
    listing(
      'Medidas correctivas',
      ['Medida', 'Hecho', 'Gravedad', 'Responsable', 'Plazo'],
      actions.map(({ description, causeNodeId, severity, ownerId, dueDate }) => [
        description,
        String(nodeNumber(nodes, causeNodeId) || '—'),
        severityLabels[severity],
        partyName(content, ownerId),
        formatDay(dueDate),
      ]),
      'No se definieron medidas correctivas.',
    ),
  ];
}

export const oirlReport: Signable<AccidentFacts> = {
  kind: 'accident',
  title: OIRL_TITLE,
  folioPrefix: 'OIRL',
  photoKeys: ({ facts }) => facts.photoKeys,
  body(content, images) {
    const { facts } = content;
    return [
      block.title(OIRL_TITLE),
      particulars(content),
      block.sectionHeading('Qué ocurrió'),
      facts.description,
      ...block.photoGrid(
        facts.photoKeys.map((key, index) => ({ key, caption: `Foto ${index + 1}` })),
        images,
      ),
      ...conclusions(content),
      mustStopAndNotify(facts) ? urgentSteps(facts) : [],
      ...treeFigure(facts.nodes),
      listing(
        'Declaraciones',
        ['Testigo', 'Relato'],
        facts.statements.map(({ name, text, signed }) => [
          `${name}\n${signed ? 'Firmada aparte' : 'Sin firmar'}`,
          text,
        ]),
        'No se tomaron declaraciones.',
      ),
    ];
  },
};
