import { abridge, dotted } from '@treile/domain';
import { Companies } from '../../database/models';
import type { Scope } from '../context';
import { findOwned } from '../records';
import type { SheetCell, SheetSpec } from './sheet';

/** Excel allows 255 characters in a page header, and each ampersand counts twice. */
const MAX_HEADER_NAME_LENGTH = 100;

/** Names the company on each printed page of `sheets`, and appends a sheet with it and the non-empty `facts`. */
export async function buildCompanySheets(
  scope: Scope,
  companyId: string,
  facts: Record<string, SheetCell | undefined>,
  sheets: SheetSpec[],
): Promise<SheetSpec[]> {
  const { name, rut } = await findOwned(scope, Companies, companyId);
  const factsSheet: SheetSpec = {
    name: 'Datos',
    columns: { Dato: 26, Detalle: 90 },
    rows: Object.entries({ Empresa: name, RUT: rut, ...facts }).flatMap(([label, value]) =>
      value ? [[label, value]] : [],
    ),
  };
  const pageHeader = dotted(abridge(name, MAX_HEADER_NAME_LENGTH), `RUT ${rut}`);
  return [...sheets, factsSheet].map((sheet) => ({ ...sheet, pageHeader }));
}
