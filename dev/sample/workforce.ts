import { csv, importOf, rosterRows } from '../../test/support/workforce';
import type { Sample } from './company';

export async function loadWorkforce({ hr, company, plant }: Sample): Promise<void> {
  await hr.post('/imports', await importOf(hr, company, 'workers', csv(rosterRows(30)), { siteId: plant.id }));
}
