import { v5 as nameBasedId } from 'uuid';
import { formatInstant } from '../dates';
import { abridge } from '../text';
import { labelledField, namedField, type TimelineData, type TimelineWording } from '../timeline/entry';
import { accidentKindLabels, urgentStepLabels, type Accident, type UrgentStep } from './accident';

export const OIRL_TITLE = 'Informe de investigación de accidente (OIRL)';

const SIGNED_FIELDS = [
  ...(['id', 'companyId', 'siteId', 'workerId', 'version', 'kind', 'occurredAt', 'description', 'photoKeys'] as const),
  ...([
    'criteria',
    'fatal',
    'steps',
    'diatFolio',
    'lostDays',
    'chargedDays',
    'nodes',
    'statements',
    'actions',
  ] as const),
];
export type AccidentFacts = Pick<Accident, (typeof SIGNED_FIELDS)[number]>;

/** What the investigator signs. Lists are put in an order that a device and the server agree on. */
export function accidentFacts(accident: AccidentFacts): AccidentFacts {
  const inOrder = <Item extends { id: string }>(items: Item[], keyOf: (item: Item) => string): Item[] =>
    [...items].sort((a, b) => (keyOf(a) + a.id < keyOf(b) + b.id ? -1 : 1));
  return {
    ...(Object.fromEntries(SIGNED_FIELDS.map((name) => [name, accident[name]])) as AccidentFacts),
    statements: inOrder(accident.statements, ({ name }) => name),
    actions: inOrder(accident.actions, ({ dueDate }) => dueDate),
  };
}

/** Each version of the report is a signed record of its own. */
export function reportIdFor(accidentId: string, version: number): string {
  return nameBasedId(`treile:oirl:${accidentId}:${version}`, nameBasedId.URL);
}

const onNode =
  (verb: string) =>
  ({ text }: TimelineData): { sentence: string; details: string[] } => ({
    sentence: `${verb} árbol de causas`,
    details: [abridge(String(text), 140)],
  });

export const accidentWording: TimelineWording = {
  noun: 'el reporte',
  fields: {
    kind: labelledField('Tipo', accidentKindLabels),
    siteId: namedField('Centro de trabajo'),
    occurredAt: { label: 'Ocurrió', show: (at) => formatInstant(at) },
    learnedAt: { label: 'La empresa lo supo', show: (at) => formatInstant(at) },
    description: 'Descripción',
    fatal: labelledField('Fatal', { true: 'sí', false: 'no' }),
    diatFolio: 'Folio de la denuncia',
    lostDays: 'Días perdidos',
    chargedDays: 'Días cargo',
  },
  actions: {
    step: ({ step, at }) => ({
      sentence: at ? `anotó un paso urgente, hecho el ${formatInstant(String(at))}` : 'desmarcó un paso urgente',
      details: [urgentStepLabels[step as UrgentStep]],
    }),
    investigating: () => ({ sentence: 'inició la investigación' }),
    statement_added: ({ name }) => ({ sentence: `tomó la declaración de ${String(name)}` }),
    action_added: ({ description }) => ({
      sentence: 'agregó una medida correctiva',
      details: [abridge(String(description), 140)],
    }),
    node_added: onNode('agregó un hecho al'),
    node_updated: onNode('modificó un hecho del'),
    node_removed: onNode('quitó un hecho del'),
    closed: () => ({ sentence: 'firmó el informe de investigación' }),
  },
};
