import { formatDay, partyName, severityLabels, type Finding, type SignedContent } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import { chip } from './blocks';
import type { TableColumn } from './table';
import { severityTones } from './theme';

const SEVERITY_WIDTH = 42;

/** The last columns of a table of findings or corrective actions. */
export const assignmentColumns: TableColumn[] = [
  { label: 'Gravedad', width: SEVERITY_WIDTH },
  { label: 'Responsable', width: 88 },
  { label: 'Plazo', width: 58 },
];

export function buildAssignmentCells(
  content: SignedContent,
  { severity, ownerId, dueDate }: Pick<Finding, 'severity' | 'ownerId' | 'dueDate'>,
): Content[] {
  return [
    chip(severityLabels[severity], severityTones[severity], SEVERITY_WIDTH),
    partyName(content, ownerId),
    formatDay(dueDate),
  ];
}
