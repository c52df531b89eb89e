import { accidents } from './accidents/routes';
import { witnessStatements } from './accidents/witnesses';
import { alerts } from './alerts/routes';
import { audits } from './audits/routes';
import { auth } from './auth/routes';
import { checklistTemplates } from './checklist-templates/routes';
import { minutes } from './committees/minutes';
import { committees } from './committees/routes';
import { companies } from './companies/routes';
import { dashboard } from './dashboard/routes';
import { digest } from './digest/digest';
import { documentReceipts } from './documents/receipts';
import { documents } from './documents/routes';
import { fieldPack } from './field-pack/routes';
import { files } from './files/routes';
import { findings } from './findings/routes';
import { health } from './health/routes';
import { hoursWorked } from './hours-worked/routes';
import { imports } from './imports/routes';
import { inspectionSchedules } from './inspection-schedules/routes';
import { invites } from './invites/routes';
import { iperMatrices } from './iper-matrices/routes';
import type { ApiModule } from './module';
import { dataExports } from './organization/dataExport';
import { integrity } from './organization/integrity';
import { ppeCatalogue } from './ppe/catalogue';
import { ppeDeliveries } from './ppe/deliveries';
import { proofs } from './proofs/routes';
import { inspectionFolders } from './readiness/folder';
import { readiness } from './readiness/routes';
import { riskNotices } from './risk-notices/routes';
import { signatureRequests } from './signatures/routes';
import { sites } from './sites/routes';
import { timeline } from './timeline/routes';
import { trainingSessions } from './training-sessions/routes';
import { users } from './users/routes';
import { workProgrammes } from './work-programmes/routes';
import { workers } from './workers/routes';

export const modules: ApiModule[] = [
  accidents,
  witnessStatements,
  alerts,
  audits,
  auth,
  checklistTemplates,
  minutes,
  committees,
  companies,
  dashboard,
  digest,
  documentReceipts,
  documents,
  fieldPack,
  files,
  findings,
  health,
  hoursWorked,
  imports,
  inspectionSchedules,
  invites,
  iperMatrices,
  dataExports,
  integrity,
  ppeCatalogue,
  ppeDeliveries,
  proofs,
  inspectionFolders,
  readiness,
  riskNotices,
  signatureRequests,
  sites,
  timeline,
  trainingSessions,
  users,
  workProgrammes,
  workers,
];
