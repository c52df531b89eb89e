import { can, companyQuerySchema } from '@treile/domain';
import { read } from '../../http/endpoint';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';

/** All that the caller needs to work in one company with no signal, by collection. */
export const fieldPack: ApiModule = {
  routes: [
    read({
      path: '/field-pack',
      permission: 'companies.read',
      schema: companyQuerySchema,
      async run(call, { input: { companyId } }) {
        await findCompany(call, companyId);
        const parts = Object.entries(call.services.catalog.fieldPack).map(
          async ([collection, { permission, load }]) => [
            collection,
            can(call.user.role, permission) ? await load(call, companyId) : [],
          ],
        );
        return Object.fromEntries(await Promise.all(parts));
      },
    }),
  ],
};
