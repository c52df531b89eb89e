import type { Worker } from '@treile/domain';
import { array, object } from 'yup';

export const crewSchema = object({ workerIds: array().min(1, 'Elija al menos a una persona.') });

/** Makes one record for each person. If one fails, those who are saved leave the form, so saving again doubles nobody. */
export async function saveForEach(
  crew: Worker[],
  save: (worker: Worker) => Promise<string>,
  keep: (left: { workerIds: string[] }) => void,
): Promise<string[]> {
  const ids: string[] = [];
  try {
    for (const worker of crew) ids.push(await save(worker));
  } catch (error) {
    keep({ workerIds: crew.slice(ids.length).map(({ id }) => id) });
    throw error;
  }
  return ids;
}
