import { createCommittee, createMinutes } from '../../test/support/signing';
import { collect, dayAgo, daysAgo, type Sample } from './company';

const topics = [
  'Se revisaron los accidentes del mes y el avance de las medidas. Se recorrió la nave de soldadura.',
  'Se presentó la medición de ruido de la mutualidad. Los trabajadores piden otro modelo de protector auditivo.',
  'Se evaluó el tránsito de la grúa horquilla en el patio y el estado de la demarcación.',
];

export async function loadCommittee(sample: Sample): Promise<void> {
  const { specialist, member, company, plant, roster, large } = sample;
  if (!large) return;
  const founder = specialist.at(daysAgo(340));
  const committee = await createCommittee(founder, company, roster.slice(0, 6), {
    name: 'Comité paritario de planta',
    siteId: plant.id,
    electedOn: dayAgo(345),
    constitutedOn: dayAgo(340),
    registeredOn: dayAgo(336),
  });
  const alternates = [{ userId: member.user.id }, ...roster.slice(6, 11).map(({ id }) => ({ workerId: id }))];
  for (const [index, person] of alternates.entries())
    await founder.post('/committee-members', {
      ...person,
      committeeId: committee.id,
      kind: 'alternate',
      side: index % 2 ? 'worker' : 'employer',
    });
  for (const [index, office] of ['president', 'secretary'].entries())
    await founder.patch(`/committee-members/${committee.members[index]?.id}`, { office });

  const sitting = {
    committeeId: committee.id,
    place: 'Sala de reuniones',
    agenda: 'Accidentes del mes, inspecciones y acuerdos pendientes.',
  };
  for (let months = 10; months >= 0; months -= 1) {
    const days = 9 + months * 30;
    const [secretary, body] = [specialist.at(daysAgo(days, 50)), topics[months]];
    const meeting = { ...sitting, scheduledAt: daysAgo(days), attendeeIds: committee.members.map(({ id }) => id) };
    if (!body) {
      await secretary.post('/meetings', { ...meeting, state: 'held' });
      continue;
    }
    const agreements =
      months === 0
        ? [
            {
              id: 'patio',
              text: 'Repintar la senda peatonal del patio.',
              ownerId: specialist.user.id,
              dueDate: dayAgo(-20),
            },
          ]
        : [];
    const { id } = await createMinutes(secretary, committee, { body, agreements }, meeting);
    await collect(sample, 'minutes', await secretary.post(`/minutes/${id}/send`), days, months === 0 ? 4 : 6);
  }
  await specialist.post('/meetings', { ...sitting, scheduledAt: daysAgo(-21) });
}
