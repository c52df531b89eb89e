import type { Content } from 'pdfmake/interfaces';
import { Companies, Files } from '../../database/models';
import type { Scope } from '../context';
import { findOwned } from '../records';
import { prepareReportImages } from './reportImages';

/** A sealed PDF on a company's letterhead, for what nobody signs. */
export async function companyDocument(
  scope: Scope,
  companyId: string,
  heading: { title: string; reference: string },
  body: Content[],
): Promise<Uint8Array> {
  const { name: companyName, rut: companyRut, logoKey } = await findOwned(scope, Companies, companyId);
  const images = await prepareReportImages(scope.services, logoKey ? [await findOwned(scope, Files, logoKey)] : []);
  return scope.services.pdf.render({ letterhead: { ...heading, companyName, companyRut, logoKey }, body, images });
}
