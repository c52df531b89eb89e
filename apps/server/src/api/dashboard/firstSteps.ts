import type { FirstSteps } from '@treile/domain';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { sql } from '../../services/sql';
import { findCompany } from '../companies/queries';
import { LAST_PUBLISHED } from '../iper-matrices/published';

export async function readFirstSteps(call: Call, { input }: Arguments<{ companyId: string }>): Promise<FirstSteps> {
  const company = await findCompany(call, input.companyId);
  const [steps] = await sql<FirstSteps>(
    call,
    `SELECT EXISTS (SELECT FROM sites WHERE company_id = $companyId) AS "hasSite",
       EXISTS (SELECT FROM audits WHERE company_id = $companyId AND state = 'signed') AS "hasSignedAudit",
       EXISTS (SELECT FROM workers WHERE company_id = $companyId) AS "hasWorkers",
       EXISTS (SELECT FROM ${LAST_PUBLISHED} AND matrix.company_id = $companyId) AS "hasPublishedMatrix",
       EXISTS (SELECT FROM hours_worked WHERE company_id = $companyId) AS "hasHoursWorked",
       EXISTS (SELECT FROM invites WHERE org_id = $orgId UNION ALL SELECT FROM users WHERE org_id = $orgId AND id <> $userId) AS "hasTeam"`,
    { companyId: company.id, orgId: call.orgId, userId: call.user.id },
  );
  return steps as FirstSteps;
}
