import {
  accidentKindLabels,
  claimName,
  criterionLabels,
  dotted,
  formatInstant,
  formatNumber,
  mustStopAndNotify,
  nodeNumber,
  OIRL_TITLE,
  partyName,
  type AccidentFacts,
  type SignedContent,
  type UrgentStep,
} from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { Signable } from '../../services/context';
import { assignmentColumns, buildAssignmentCells } from '../../services/pdf/assignment';
import * as block from '../../services/pdf/blocks';
import { table, textTable } from '../../services/pdf/table';
import { treeFigure } from './treeFigure';

type Report = SignedContent<AccidentFacts>;

/** The app words these steps as orders. The report records them as events. */
const stepNames: Record<UrgentStep, string> = {
  stopped: 'Suspensión de la faena afectada',
  evacuated: 'Evacuación del lugar permitida',
  toldLabourOffice: 'Aviso a la Inspección del Trabajo',
  toldHealthOffice: 'Aviso a la SEREMI de Salud',
  resumed: 'Reanudación de la faena, tras su verificación',
};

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
  const rows = Object.entries(stepNames).map(([step, label]) => {
    const doneAt = steps[step as UrgentStep];
    return [label, doneAt ? formatInstant(doneAt) : 'Sin registrar'];
  });
  return textTable(block.sectionHeading('Suspensión y avisos'), [['Paso', 'Fecha y hora'], ...rows]);
}

function listRootCauses({ nodes }: AccidentFacts): Content {
  return table({
    heading: block.sectionHeading('Causas raíz'),
    columns: [{ label: 'Hecho N.º', width: 42 }, { label: 'Causa' }],
    rows: nodes.filter(({ kind }) => kind === 'root').map(({ id, text }) => [String(nodeNumber(nodes, id)), text]),
    emptyText: 'Ningún hecho se marcó como causa raíz.',
  });
}

function listActions(content: Report): Content {
  const { nodes, actions } = content.facts;
  return table({
    heading: block.sectionHeading('Medidas correctivas'),
    columns: [{ label: 'Medida' }, { label: 'Hecho N.º', width: 42 }, ...assignmentColumns],
    rows: actions.map((action) => [
      action.description,
      String(nodeNumber(nodes, action.causeNodeId) || '—'),
      ...buildAssignmentCells(content, action),
    ]),
    emptyText: 'No se definieron medidas correctivas.',
  });
}

function listStatements({ statements }: AccidentFacts): Content {
  return table({
    heading: block.sectionHeading('Declaraciones de testigos'),
    columns: [{}],
    rows: statements.flatMap(({ name, text, signed }) => {
      // One row per paragraph, so that a page may break inside a long statement.
      const [firstParagraph = '', ...paragraphs] = text.split(/\n\s*\n/);
      return [
        [[block.strong(dotted(name, signed ? 'Firmada aparte' : 'Sin firmar')), firstParagraph]],
        ...paragraphs.map((paragraph) => ({ continued: [paragraph] })),
      ];
    }),
    emptyText: 'No se tomaron declaraciones.',
  });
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
      ...(mustStopAndNotify(facts) ? [urgentSteps(facts)] : []),
      listRootCauses(facts),
      listActions(content),
      ...treeFigure(facts.nodes),
      listStatements(facts),
    ];
  },
};
