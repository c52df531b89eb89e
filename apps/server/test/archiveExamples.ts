import type { Role } from '@treile/domain';
import { readyArchive } from '../../../test/support/inspection';
import { inCompany, oncePer, type Example, type Examples, type Organization } from './routeExample';

export function archiveExamples(
  path: string,
  allowed: Role[],
  body: (organization: Organization) => Promise<object> = async () => ({}),
): Examples {
  const ready = oncePer(async (organization: Organization) =>
    readyArchive(organization.admin, path, await body(organization)),
  );
  const one: Example = { allowed, request: async (organization) => ({ id: (await ready(organization)).id }) };
  return {
    [`GET ${path}`]: { allowed, request: inCompany },
    [`POST ${path}`]: { allowed, request: async (organization) => ({ body: await body(organization) }) },
    [`GET ${path}/:id`]: one,
    [`POST ${path}/:id/retry`]: one,
    [`POST ${path}/:id/link`]: one,
  };
}
