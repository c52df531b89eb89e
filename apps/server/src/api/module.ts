import type { Route } from '../http/endpoint';
import type { Catalog, Signable } from '../services/context';
import type { Job, Routine } from '../services/jobs';

/** Everything that one resource adds to the server. */
export interface ApiModule {
  routes: Route[];
  readers?: Catalog['readers'];
  fieldPack?: Catalog['fieldPack'];
  signables?: Signable[];
  jobs?: Job[];
  routines?: Routine[];
}
