import type { DocumentKind } from '@treile/domain';
import { dayAgo, daysAgo, type Sample } from './company';

const library: { title: string; kind: DocumentKind; folder: string; reviewIn: number }[] = [
  { title: 'Política de seguridad y salud', kind: 'policy', folder: 'Gestión', reviewIn: 140 },
  { title: 'Reglamento interno', kind: 'internal_regulation', folder: 'Gestión', reviewIn: 65 },
  { title: 'Plan de emergencia', kind: 'emergency_plan', folder: 'Emergencias', reviewIn: 18 },
  { title: 'Procedimiento de bloqueo de energías', kind: 'procedure', folder: 'Procedimientos', reviewIn: 230 },
];

export async function loadDocuments({ specialist, company }: Sample): Promise<void> {
  for (const { reviewIn, ...details } of library) {
    const author = specialist.at(daysAgo(365 - reviewIn));
    const fileKey = await author.upload(Buffer.from(`${details.title}\n\nDocumento de ejemplo de ${company.name}\n`), {
      name: `${details.title}.txt`,
    });
    await author.post('/documents', { ...details, fileKey, companyId: company.id, reviewOn: dayAgo(-reviewIn) });
  }
}
