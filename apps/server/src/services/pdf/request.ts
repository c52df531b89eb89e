import type { Instant } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';

/** A report-size JPEG on the files volume. */
export interface ReportImage {
  path: string;
  width: number;
  height: number;
}

/** By file key, which is also the name that a body uses in `{ image }`. */
export type ReportImages = Record<string, ReportImage>;

/** What the frame prints on every page. */
export interface Letterhead {
  title: string;
  companyName: string;
  companyRut: string;
  logoKey: string | null;
  /** The folio and version, or the period of a report that has none. */
  reference: string;
}

/** Plain data, since it crosses to a worker thread. */
export interface PdfRequest {
  letterhead: Letterhead;
  body: Content[];
  images: ReportImages;
}

/** Renders and seals off the request thread. */
export interface PdfRenderer {
  sealExpiresAt: Instant;
  render: (request: PdfRequest) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

/** The server's certificate and private key, as a PKCS #12 file. */
export interface Seal {
  p12: Uint8Array;
  password: string;
}
