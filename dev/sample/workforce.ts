import { addDays, chileDay, monthOf, monthsIn, type TrainingKind } from '@treile/domain';
import { createDelivery, createTraining } from '../../test/support/signing';
import { collect, dayAgo, daysAgo, type Sample } from './company';

/** `share` is the stretch of the roster that attends. */
const sessions: { topic: string; kind: TrainingKind; hours: number; days: number; share: [number, number] }[] = [
  {
    topic: 'Prevención de riesgos en el puesto de trabajo',
    kind: 'prevention_course',
    hours: 8,
    days: 310,
    share: [0, 0.4],
  },
  { topic: 'Orientación para integrantes del comité', kind: 'committee_course', hours: 8, days: 260, share: [0, 0.2] },
  {
    topic: 'Prevención de riesgos en el puesto de trabajo',
    kind: 'prevention_course',
    hours: 8,
    days: 190,
    share: [0.4, 0.75],
  },
  { topic: 'Uso y cuidado de la protección auditiva', kind: 'ppe', hours: 1, days: 95, share: [0.65, 0.9] },
  { topic: 'Radiación UV y golpe de calor', kind: 'talk', hours: 0.25, days: 1, share: [0, 0.2] },
];

const kit = [
  { name: 'Casco', qty: 1, replaceMonths: 24 },
  { name: 'Guantes', qty: 2, size: 'M', replaceMonths: 3 },
  { name: 'Calzado de seguridad', qty: 1, size: '41', replaceMonths: 12 },
];

async function loadTraining(sample: Sample): Promise<void> {
  const { specialist, company, roster } = sample;
  for (const { days, share, ...details } of sessions) {
    const crew = roster.slice(...share.map((end) => Math.round(end * roster.length)));
    const results =
      details.hours >= 1 ? crew.map(({ id }, index) => ({ workerId: id, score: 75 + ((index * 7) % 26) })) : [];
    const session = await createTraining(specialist.at(daysAgo(days)), company, crew, {
      ...details,
      results,
      date: dayAgo(days),
      instructor: specialist.user.name,
    });
    await collect(sample, 'training_session', session, days, days > 1 ? crew.length : 2);
    if (days > 1) await specialist.at(daysAgo(days, 120)).post(`/training-sessions/${session.id}/close`);
  }
}

export async function loadWorkforce(sample: Sample): Promise<void> {
  const { hr, company, roster } = sample;
  const months = monthsIn({ from: dayAgo(400), to: addDays(monthOf(chileDay()), -1) }).map((month, index) => {
    const workers = roster.length - (index % 3);
    const femaleWorkers = Math.ceil(roster.length / 3);
    const [maleWorkers, each] = [workers - femaleWorkers, 168 + ((index * 5) % 17)];
    return {
      month,
      workers,
      femaleWorkers,
      maleWorkers,
      hours: workers * each,
      femaleHours: femaleWorkers * each,
      maleHours: maleWorkers * each,
    };
  });
  await hr.post('/hours-worked/grid', { companyId: company.id, months });
  await loadTraining(sample);
  for (const [index, worker] of roster.slice(0, roster.length / 4).entries()) {
    const days = index < 2 ? 100 - index * 20 : index * 6;
    await collect(sample, 'ppe_delivery', await createDelivery(hr.at(daysAgo(days)), worker, { items: kit }), days);
  }
}
