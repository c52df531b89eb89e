import { formatInstant, formatNumber } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { ProofRow, SignatureRow } from '../../database/models';
import { labelled, picture, sectionHeading, small, strong, together } from '../pdf/blocks';
import { SIGNATURES_ID } from '../pdf/pagination';
import type { ReportImages } from '../pdf/request';
import { CELL_PADDING, table } from '../pdf/table';
import { ink } from '../pdf/theme';
import type { ChainHead } from '../timeline/chain';
import { describeDevice } from './describeDevice';

const HASH_FONT_SIZE = 7;

type Signer = 'signerName' | 'signerRut' | 'capacity';
type PrintedSignature = Pick<SignatureRow, Signer | 'signatureKey' | 'signedAt' | 'createdAt' | 'ip' | 'device'>;

export interface Evidence {
  proof: Pick<ProofRow, 'code' | 'contentHash'>;
  signatures: PrintedSignature[];
  /** In the order in which the body numbers them. */
  photoKeys: string[];
  /** The SHA-256 of each original file, by key. */
  hashes: Record<string, string>;
  images: ReportImages;
  head: ChainHead;
  verifyUrl: string;
}

function printSignature(signature: PrintedSignature, { images, hashes }: Evidence): Content {
  const { signerName, signerRut, capacity, signatureKey, signedAt, createdAt, ip, device } = signature;
  const signer = [strong(signerName), `RUT ${signerRut}`, small(capacity)];
  const origin = [
    labelled('Hora del dispositivo', formatInstant(signedAt)),
    labelled('Hora del servidor', formatInstant(createdAt)),
    labelled('Dirección IP', ip.replace(/^::ffff:/, '')),
    labelled('Dispositivo', describeDevice(device)),
  ];
  const details: Content[] = [
    {
      columnGap: 12,
      marginBottom: 2,
      columns: [
        { width: 180, stack: signer },
        { width: 180, stack: origin, fontSize: 7.5, lineHeight: 1 },
      ],
    },
    { fontSize: HASH_FONT_SIZE, stack: [labelled('SHA-256 de la firma', hashes[signatureKey] ?? '')] },
  ];
  return {
    columnGap: 12,
    columns: [
      { width: 120, stack: [picture(signatureKey, images, 120, 48)] },
      { width: 372, stack: details },
    ],
  };
}

function verification({ proof, head, verifyUrl }: Evidence): Content {
  const printHash = (label: string, hash: string): Content => ({
    fontSize: HASH_FONT_SIZE,
    columns: [
      { text: label, color: ink.muted, width: 132 },
      { text: hash, noWrap: true },
    ],
  });
  return together(sectionHeading('Verificación'), {
    columnGap: 12,
    columns: [
      { width: 'auto', stack: [{ qr: verifyUrl, fit: 90, eccLevel: 'M' }] },
      {
        width: 414,
        stack: [
          { text: ['Código de verificación: ', { text: proof.code, bold: true }] },
          { text: verifyUrl, link: verifyUrl, color: ink.primary, marginBottom: 2 },
          {
            text: 'Escanee el código QR o visite la dirección para comprobar que este documento no ha cambiado y saber si tiene una versión más reciente. Suscrito con firma electrónica simple (Ley 19.799). El sello digital del PDF permite detectar cualquier cambio posterior. Las horas son las de Chile continental y las huellas, SHA-256.',
            style: 'small',
            marginBottom: 2,
          },
          printHash('Contenido firmado', proof.contentHash),
          printHash(`Historial, hasta la entrada N.º ${formatNumber(head.seq)}`, head.hash),
        ],
      },
    ],
  });
}

function listPhotoHashes({ photoKeys, hashes }: Evidence): Content {
  return table({
    heading: sectionHeading('Huellas digitales de las fotos'),
    dense: true,
    columns: [{ label: 'Foto', width: 120 }, { label: 'SHA-256 del original' }],
    rows: photoKeys.map((key, index) => [
      small(`Foto ${index + 1}`),
      { text: hashes[key] ?? '', fontSize: HASH_FONT_SIZE },
    ]),
  });
}

/** Closes every signed document: the hashes that tie it to its sources, who signed, and how to check it. */
export function evidenceSection(evidence: Evidence): Content[] {
  const { signatures } = evidence;
  const rows = signatures.map((signature) => [printSignature(signature, evidence)]);
  // In the last signature's row, the verification block never stands alone on a page.
  rows.at(-1)?.push({ stack: [verification(evidence)], marginLeft: -CELL_PADDING });
  const signatureTable = table({
    heading: sectionHeading(signatures.length === 1 ? 'Firma' : 'Firmas'),
    columns: [{ label: 'Firma electrónica simple' }],
    rows: rows.map((stack) => [stack]),
  });
  const signatureBlock = { id: SIGNATURES_ID, stack: [signatureTable] };
  return evidence.photoKeys.length > 0 ? [listPhotoHashes(evidence), signatureBlock] : [signatureBlock];
}
