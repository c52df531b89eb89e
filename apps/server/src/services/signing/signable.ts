import type { EntityType, SignedContent } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { ReportImages } from '../pdf/request';

/** What a module supplies for its records to be signed and sealed. */
export interface Signable<Facts = unknown> {
  kind: EntityType;
  /** Names the kind of document, on the PDF and on the public verification page. */
  title: string;
  folioPrefix: string;
  /** The photos that the content refers to, in the order in which they are printed. */
  photoKeys(content: SignedContent<Facts>): string[];
  /** The PDF between the frame's heading and the signatures. */
  body(content: SignedContent<Facts>, images: ReportImages): Content[];
}
