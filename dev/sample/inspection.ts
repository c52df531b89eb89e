import { draftProgramme } from '../../test/support/inspection';
import { collect, daysAgo, type Sample } from './company';

const briefing = {
  workplace: 'Nave techada con puente grúa, y patio con tránsito de grúa horquilla.',
  procedures: 'Bloqueo de energías, trabajo en caliente e izaje. Están en el pañol.',
  substances: 'Gases de soldadura y diluyente. Sus hojas de seguridad están en la bodega.',
  emergencies: 'Al oír la sirena, salga por el portón norte hacia la zona segura del patio.',
};

export async function loadInspection(sample: Sample): Promise<void> {
  const { specialist, hr, company, roster, large } = sample;
  const firstOf = async (query: string): Promise<{ id: string }> =>
    (await specialist.get(`${query}&companyId=${company.id}`)).items[0];
  const { id: documentId } = await firstOf('/documents?kind=internal_regulation');
  for (const [index, { id: workerId }] of roster.slice(0, large ? 8 : undefined).entries()) {
    const clerk = hr.at(daysAgo(180));
    await collect(sample, 'risk_notice', await clerk.post('/risk-notices', { workerId, ...briefing }), 180);
    if (index < 3)
      await collect(sample, 'document_receipt', await clerk.post('/document-receipts', { workerId, documentId }), 180);
  }
  if (!large) return;
  const author = specialist.at(daysAgo(175));
  const { id, measures } = await draftProgramme(author, await firstOf('/iper-matrices?'));
  await collect(sample, 'work_programme', await author.post(`/work-programmes/${id}/send`), 174);
  for (const measure of measures.slice(0, 7))
    await specialist
      .at(`${measure.dueDate}T15:00Z`)
      .post(`/findings/${measure.id}/close`, { note: 'Implementada y verificada.' });
}
