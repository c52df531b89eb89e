import { chileDay, companyQuerySchema, periodQuerySchema, trainingGapQuerySchema } from '@treile/domain';
import { read, type Route } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { storeWorkbook } from '../../services/sheets/storeWorkbook';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';
import { attentionCounts, attentionFor } from './attention';
import { dashboardFor } from './figures';
import { readFirstSteps } from './firstSteps';
import { periodAsked, type CompanyPeriod } from './inputs';
import { managementReport } from './managementReport';
import { registerSheets } from './register';
import { listTrainingGaps } from './training';

const permission = 'dashboard.read';

function forPeriod(
  method: 'get' | 'post',
  path: string,
  answer: (call: Call, period: CompanyPeriod) => Promise<unknown>,
): Route {
  return read({
    method,
    path,
    permission,
    schema: periodQuerySchema,
    run: async (call, { input }) => answer(call, await periodAsked(call, input)),
  });
}

export const dashboard: ApiModule = {
  routes: [
    forPeriod('get', '/dashboard', dashboardFor),
    forPeriod('post', '/dashboard/report', managementReport),
    forPeriod('post', '/dashboard/register', async (call, period) =>
      storeWorkbook(call, `Registro legal ${chileDay()}`, await registerSheets(call, period)),
    ),
    read({
      path: '/attention',
      permission,
      schema: companyQuerySchema,
      run: async (call, { input }) => ({
        items: await attentionFor(call, (await findCompany(call, input.companyId)).id),
      }),
    }),
    read({ path: '/first-steps', permission, schema: companyQuerySchema, run: readFirstSteps }),
    read({ path: '/training-gaps', permission, schema: trainingGapQuerySchema, run: listTrainingGaps }),
    read({ path: '/attention/counts', permission, run: attentionCounts }),
  ],
};
