import type { IperMatrix, MatrixInput, Risk } from '@treile/domain';
import type { Account } from './client';

export function risk(index: number, details: Partial<Risk> = {}) {
  const names = {
    process: `Proceso ${Math.floor(index / 30) + 1}`,
    task: `Tarea ${Math.floor(index / 3) + 1}`,
    hazard: `Peligro ${index + 1}`,
    risk: `Golpe ${index + 1}`,
  };
  return {
    ...names,
    probability: 1 + (index % 4),
    consequence: 1 + ((index * 3 + 2) % 4),
    controls: `Control ${index + 1}`,
    ...details,
  } as Risk;
}

export const risks = (count: number) => Array.from({ length: count }, (_, index) => risk(index));

export function createMatrix(
  account: Account,
  company: { id: string },
  rows = risks(5),
  details: Partial<MatrixInput> = {},
): Promise<IperMatrix> {
  return account.post('/iper-matrices', { companyId: company.id, name: 'IPER Planta', rows, ...details });
}

export function publish(account: Account, { id }: { id: string }): Promise<IperMatrix> {
  return account.post(`/iper-matrices/${id}/publish`, { reason: 'Revisión anual' });
}
