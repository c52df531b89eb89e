import type { Role } from '@treile/domain';
import type { Account } from '../../../test/support/client';
import type { CompanyWithSite } from '../../../test/support/records';

export interface Organization extends Record<Role, Account> {
  company: CompanyWithSite;
}

export interface ExampleRequest {
  /** Fills `:id`. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
  /** Sends the body as a multipart form with this file. */
  file?: Buffer;
}

export interface Example {
  /** The roles that succeed, written out from the product's role table. Any other gets a 403. */
  allowed: Role[] | 'public';
  /** Roles that may use the route but not see this record, and so get a 404. */
  hiddenFrom?: Role[];
  /**
   * Makes what a successful request needs, afresh on each call, and fills every id that the route's schema has.
   * `caller` will send it, so it must upload the files. A public route needs none.
   */
  request?: (organization: Organization, caller: Account) => ExampleRequest | Promise<ExampleRequest>;
  /** Places that hold the id of a record that the request itself creates, such as `body.id`. */
  newIds?: string[];
  /** Places, and all beneath them, where another organization's id gets this status in place of a 404. */
  foreign?: Record<string, number>;
  /** The request ends the caller's sign-in. */
  signsOut?: boolean;
  /** A malformed value can be a valid new password, so malformed bodies are sent from another account. */
  changesPassword?: boolean;
}

/** By route, as in `GET /audits/:id`. Each file in `routes/` exports one as `examples`. */
export type Examples = Record<string, Example>;

export const prevention: Role[] = ['admin', 'specialist'];
export const staff: Role[] = ['admin', 'specialist', 'hr'];
export const everyone: Role[] = ['admin', 'specialist', 'hr', 'member'];

export const inCompany = ({ company }: Organization): ExampleRequest => ({ query: { companyId: company.id } });

/** For a route that takes the new record's id from the device: an id that is taken is a conflict. */
export const createsRecord = { newIds: ['body.id'], foreign: { 'body.id': 409 } };

/** For a record that a committee member sees only when they have a part in it. */
export const staffRecord: Example = { allowed: staff, hiddenFrom: ['member'] };

/** For a record that requests do not use up. */
export function oncePer<Made>(make: (organization: Organization) => Made): (organization: Organization) => Made {
  const made = new Map<Organization, Made>();
  return (organization) => made.get(organization) ?? made.set(organization, make(organization)).get(organization)!;
}
