import { findingQuerySchema } from '@treile/domain';
import { read } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import type { ApiModule } from '../module';
import { findFinding, listFindings, openFindings, readFinding } from './queries';

export const findings: ApiModule = {
  routes: [
    read({ path: '/findings', permission: 'findings.read', schema: findingQuerySchema, run: listFindings }),
    read({ path: '/findings/:id', permission: 'findings.read', run: readFinding }),
  ],
  readers: { finding: whoeverFinds(findFinding) },
  fieldPack: { findings: { permission: 'findings.read', load: openFindings } },
};
