import { formatDay } from '../dates';
import { severityLabels } from '../findings';
import { counted } from '../text';
import { namedField, type NameLookup, type TimelineWording } from '../timeline/entry';
import { resultLabels, type Answer, type AnswerFinding } from './audit';

export interface AnswerChange {
  /** The item's place in the checklist, from 1. */
  number: number;
  before: Answer | null;
  after: Answer;
}

function describeFinding(finding: AnswerFinding | null | undefined, nameOf: NameLookup): string {
  if (!finding) return '';
  const severity = severityLabels[finding.severity].toLowerCase();
  return `hallazgo de gravedad ${severity} a cargo de ${nameOf(finding.ownerId)} para el ${formatDay(finding.dueDate)}`;
}

function describeAnswerChange({ number, before, after }: AnswerChange, nameOf: NameLookup): string {
  const photosBefore = before?.photoKeys ?? [];
  const added = after.photoKeys.filter((key) => !photosBefore.includes(key)).length;
  const removed = photosBefore.length + added - after.photoKeys.length;
  const result = after.result ? resultLabels[after.result] : 'Sin responder';
  const finding = describeFinding(after.finding, nameOf);
  const parts = [
    after.result !== (before?.result ?? null) &&
      (before?.result ? `${result} (antes: ${resultLabels[before.result]})` : result),
    after.note !== (before?.note ?? '') && (before?.note ? 'nota modificada' : 'nota agregada'),
    added > 0 && counted(added, 'foto agregada', 'fotos agregadas'),
    removed > 0 && counted(removed, 'foto quitada', 'fotos quitadas'),
    finding !== describeFinding(before?.finding, nameOf) && finding,
  ];
  return `Ítem ${number}: ${parts.filter(Boolean).join('; ') || result}`;
}

export const auditWording: TimelineWording = {
  noun: 'la auditoría',
  fields: {
    subject: 'Qué se inspecciona',
    siteId: namedField('Centro de trabajo'),
  },
  actions: {
    answered: (data, nameOf) => {
      const changes = data.answers as AnswerChange[];
      return {
        sentence: `registró ${counted(changes.length, 'respuesta')}`,
        details: changes.map((change) => describeAnswerChange(change, nameOf)),
      };
    },
  },
};
