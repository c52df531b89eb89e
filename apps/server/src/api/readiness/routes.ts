import { companyQuerySchema } from '@treile/domain';
import { read } from '../../http/endpoint';
import { clearOldArchives } from '../../services/archives';
import type { ApiModule } from '../module';
import { readinessOf } from './gather';

const permission = 'readiness.read';

export const readiness: ApiModule = {
  routes: [
    read({
      path: '/readiness',
      permission,
      schema: companyQuerySchema,
      run: (call, { input }) => readinessOf(call, input.companyId),
    }),
  ],
  fieldPack: { readiness: { permission, load: async (call, companyId) => [await readinessOf(call, companyId)] } },
  routines: [clearOldArchives],
};
