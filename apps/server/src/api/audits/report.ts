import {
  abridge,
  auditTypeLabels,
  counted,
  dotted,
  formatInstant,
  formatNumber,
  formatPercent,
  partyName,
  resultLabels,
  tallyAnswers,
  type AnsweredItem,
  type AuditContent,
  type AuditFacts,
  type Result,
} from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { Signable } from '../../services/context';
import { assignmentColumns, buildAssignmentCells } from '../../services/pdf/assignment';
import * as block from '../../services/pdf/blocks';
import type { ReportImages } from '../../services/pdf/request';
import { table, type TableColumn, type TableRow } from '../../services/pdf/table';
import { BODY_WIDTH, type Tone } from '../../services/pdf/theme';

type NumberedItem = AnsweredItem & { number: number; firstPhoto: number };

interface Section {
  name: string;
  items: NumberedItem[];
}

const RESULTS: Result[] = ['complies', 'fails', 'na'];
const resultTones: Record<Result, Tone> = { complies: 'green', fails: 'red', na: 'neutral' };

/** A longer note is printed once, in the detail, so that the findings can be read at a glance. */
const BRIEF_NOTE = 600;
const BRIEF_REQUIREMENT = 200;

/** Photos start under the requirement and run on under its result. */
const PHOTO_ROOM = BODY_WIDTH - 48;

const itemColumn: TableColumn = { label: 'Ítem', width: 24 };
const detailColumns = [itemColumn, { label: 'Requisito' }, { label: 'Resultado', width: block.CHIP_WIDTH }];

function numbered(items: AnsweredItem[]): NumberedItem[] {
  let photos = 0;
  return items.map((item, index) => {
    const firstPhoto = photos + 1;
    photos += item.photoKeys.length;
    return { ...item, number: index + 1, firstPhoto };
  });
}

/** Runs of neighbours, so that items keep the checklist's order even if a section's name comes back. */
function sectionsOf(items: NumberedItem[]): Section[] {
  const sections: Section[] = [];
  for (const item of items) {
    const last = sections.at(-1);
    if (last?.name === item.section) last.items.push(item);
    else sections.push({ name: item.section, items: [item] });
  }
  return sections;
}

function countOf(items: AnsweredItem[], result: Result): number {
  return items.filter((item) => item.result === result).length;
}

function complianceOf(items: AnsweredItem[]): string {
  const { compliancePct } = tallyAnswers(items, items);
  return compliancePct === null ? resultLabels.na : formatPercent(compliancePct);
}

function heading(content: AuditContent): Content[] {
  const { facts } = content;
  return [
    block.title(facts.title),
    block.factsGrid({
      'Centro de trabajo': partyName(content, facts.siteId),
      'Qué se inspeccionó': facts.subject,
      'Tipo de auditoría': auditTypeLabels[facts.type],
      'Realizada por': partyName(content, facts.auditorId),
      Inicio: formatInstant(facts.startedAt),
      Versión: facts.version > 1 && `${facts.version}, reemplaza a la versión ${facts.version - 1}`,
    }),
  ];
}

function overallResult(items: NumberedItem[]): Content {
  const counts = RESULTS.map((result) => {
    const count = countOf(items, result);
    return {
      label: resultLabels[result],
      value: formatNumber(count),
      tone: count > 0 ? resultTones[result] : undefined,
    };
  });
  return block.together(
    block.sectionHeading('Resultado'),
    block.figures([{ label: 'Cumplimiento', value: complianceOf(items) }, ...counts]),
    block.small(
      `${counted(items.length, 'ítem revisado', 'ítems revisados')}. Los que no aplican quedan fuera del porcentaje.`,
    ),
  );
}

function findingsList(content: AuditContent, items: NumberedItem[]): Content {
  const rows = items.flatMap(({ number, text, note, finding }): TableRow[] => {
    if (!finding) return [];
    const observed = note.length > BRIEF_NOTE ? `Vea la observación en el detalle del ítem ${number}.` : note;
    return [
      [
        block.strong(String(number)),
        observed
          ? [observed, block.small(`Requisito: ${abridge(text, BRIEF_REQUIREMENT)}`)]
          : block.labelled(resultLabels.fails, text),
        ...buildAssignmentCells(content, finding),
      ],
    ];
  });
  return table({
    heading: block.sectionHeading(rows.length > 0 ? `Hallazgos (${formatNumber(rows.length)})` : 'Hallazgos'),
    columns: [itemColumn, { label: 'Hallazgo' }, ...assignmentColumns],
    rows,
    emptyText: 'No se levantaron hallazgos.',
  });
}

function resultBySection(sections: Section[]): Content {
  const labels = [...RESULTS.map((result) => resultLabels[result]), 'Cumplimiento'];
  return table({
    heading: block.sectionHeading('Cumplimiento por sección'),
    dense: true,
    columns: [{ label: 'Sección' }, ...labels.map((label): TableColumn => ({ label, width: 54, alignment: 'right' }))],
    rows: sections.map(({ name, items }) => [
      name || 'Sin sección',
      ...RESULTS.map((result) => formatNumber(countOf(items, result))),
      block.strong(complianceOf(items)),
    ]),
  });
}

function itemRows(item: NumberedItem, images: ReportImages): TableRow[] {
  const { number, text, reference, note, result } = item;
  const photos = item.photoKeys.map((key, index) => ({
    key,
    caption: dotted(`Foto ${item.firstPhoto + index}`, `Ítem ${number}`),
  }));
  const [firstPhotos = [], ...morePhotos] = block.photoGrid(photos, images, PHOTO_ROOM);
  const description: Content[] = [
    text,
    reference ? block.small(reference) : [],
    note ? { stack: [block.labelled('Observación', note)], marginTop: 3 } : [],
    firstPhotos,
  ];
  return [
    [
      block.strong(String(number)),
      description.flat(),
      result ? block.chip(resultLabels[result], resultTones[result]) : '',
    ],
    ...morePhotos.map((row) => ({ continued: ['', { stack: [row], marginTop: -9 }, ''] })),
  ];
}

function detail({ name, items }: Section, images: ReportImages): Content {
  return table({
    heading: block.sectionHeading(dotted('Detalle', name)),
    columns: detailColumns,
    rows: items.flatMap((item) => itemRows(item, images)),
  });
}

export const auditReport: Signable<AuditFacts> = {
  kind: 'audit',
  title: 'Informe de auditoría',
  folioPrefix: 'AUD',
  photoKeys: ({ facts }) => facts.items.flatMap((item) => item.photoKeys),
  body(content, images) {
    const items = numbered(content.facts.items);
    const sections = sectionsOf(items);
    return [
      ...heading(content),
      overallResult(items),
      findingsList(content, items),
      ...(sections.length > 1 ? [resultBySection(sections)] : []),
      ...sections.map((section) => detail(section, images)),
    ];
  },
};
