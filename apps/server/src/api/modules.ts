import { audits } from './audits/routes';
import { auth } from './auth/routes';
import { checklistTemplates } from './checklist-templates/routes';
import { companies } from './companies/routes';
import { dashboard } from './dashboard/routes';
import { digest } from './digest/digest';
import { documents } from './documents/routes';
import { fieldPack } from './field-pack/routes';
import { files } from './files/routes';
import { findings } from './findings/routes';
import { health } from './health/routes';
import { imports } from './imports/routes';
import { inspectionSchedules } from './inspection-schedules/routes';
import { invites } from './invites/routes';
import type { ApiModule } from './module';
import { proofs } from './proofs/routes';
import { sites } from './sites/routes';
import { timeline } from './timeline/routes';
import { users } from './users/routes';
import { workers } from './workers/routes';

export const modules: ApiModule[] = [
  audits,
  auth,
  checklistTemplates,
  companies,
  dashboard,
  digest,
  documents,
  fieldPack,
  files,
  findings,
  health,
  imports,
  inspectionSchedules,
  invites,
  proofs,
  sites,
  timeline,
  users,
  workers,
];
