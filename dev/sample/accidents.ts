import { daysFromNow, type AccidentInput, type Worker } from '@treile/domain';
import { addCause, createAccident, signReport } from '../../test/support/accidents';
import { createAlert } from '../../test/support/live';
import { collect, dayAgo, daysAgo, type Sample } from './company';

interface Case extends Partial<AccidentInput> {
  days: number;
  /** From the injury back to the root cause, and the measure that answers it. */
  inquiry?: { chain: string[]; measure: string };
}

const cases: Case[] = [
  {
    days: 275,
    lostDays: 9,
    description: 'Se cortó la palma izquierda al mover una plancha recién cizallada.',
    inquiry: {
      chain: ['Corte en la palma izquierda', 'La plancha tenía rebaba', 'No hay un paso de desbarbado'],
      measure: 'Agregar el desbarbado al procedimiento de corte.',
    },
  },
  {
    days: 160,
    kind: 'commuting',
    lostDays: 4,
    description: 'Se torció el tobillo al bajar del bus, camino al trabajo.',
  },
  {
    days: 88,
    lostDays: 21,
    description: 'Cayó de una escala de tijera, desde 1,2 m, al cambiar una luminaria.',
    inquiry: {
      chain: ['Fractura de muñeca', 'La escala se deslizó', 'Le faltaba una zapata', 'Nadie revisa las escalas'],
      measure: 'Revisar cada mes todas las escalas.',
    },
  },
  { days: 26, kind: 'incident', description: 'Un atado de perfiles se soltó del puente grúa. No había nadie debajo.' },
  { days: 0.3, description: 'Una partícula le entró al ojo derecho mientras esmerilaba.' },
];

async function loadCase(sample: Sample, { days, inquiry, ...details }: Case, index: number): Promise<void> {
  const { specialist, company, roster } = sample;
  const occurredAt = days < 1 ? daysFromNow(-days) : daysAgo(days);
  const accident = await createAccident(specialist.at(occurredAt), company, {
    ...details,
    occurredAt,
    workerId: roster[index * 2]?.id,
    diatFolio: days < 1 ? '' : `${48_210 + index * 377}`,
  });
  if (!inquiry) return;
  const investigator = specialist.at(daysAgo(days - 2));
  const witness = roster[index * 2 + 1] as Worker;
  const statement = await investigator.post('/witness-statements', {
    accidentId: accident.id,
    workerId: witness.id,
    name: witness.name,
    text: 'Yo estaba en el puesto de al lado. Oí el golpe, detuve mi máquina y avisé al jefe de turno.',
  });
  await collect(
    sample,
    'witness_statement',
    { ...statement, signers: [{ ...statement.signers[0], signerRut: witness.rut }] },
    days - 2,
  );
  let parentId: string | undefined;
  for (const text of inquiry.chain) {
    const isRoot = text === inquiry.chain.at(-1);
    parentId = (
      await addCause(investigator, accident, text, {
        parentId,
        kind: isRoot ? 'root' : parentId ? 'cause' : 'fact',
        permanent: isRoot,
      })
    ).id;
  }
  const action = await investigator.post('/findings', {
    sourceType: 'investigation',
    sourceId: accident.id,
    causeNodeId: parentId,
    description: inquiry.measure,
    severity: 'high',
    ownerId: specialist.user.id,
    dueDate: dayAgo(days - 20),
  });
  await signReport(specialist.at(daysAgo(days - 3)), accident);
  await specialist
    .at(daysAgo(days - 15))
    .post(`/findings/${action.id}/close`, { note: 'Hecho y comunicado a los tres turnos.' });
}

export async function loadAccidents(sample: Sample): Promise<void> {
  const { specialist, company, large } = sample;
  for (const [index, each] of cases.slice(0, large ? undefined : 2).entries()) await loadCase(sample, each, index);
  const faint = await createAlert(specialist.at(daysAgo(45)), company, {
    title: 'Mareo por calor en la nave',
    body: 'Descansa a la sombra, con compañía.',
  });
  await specialist.at(daysAgo(45, 40)).patch(`/alerts/${faint.id}`, { state: 'resolved' });
  if (large)
    await createAlert(specialist.at(daysAgo(1)), company, {
      kind: 'preventive',
      title: 'Se esperan 35 °C esta semana',
      body: 'Pausas a la sombra cada hora, y agua en cada puesto.',
    });
}
