import { formatInstant, formatNumber } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { ProofRow, SignatureRow } from '../../database/models';
import { labelled, picture, sectionHeading, small, strong, subheading, together } from '../pdf/blocks';
import type { ReportImages } from '../pdf/request';
import { table } from '../pdf/table';
import { ink } from '../pdf/theme';
import type { ChainHead } from '../timeline/chain';
import { describeDevice } from './describeDevice';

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

function signatureTable({ signatures, images }: Evidence): Content {
  return table({
    heading: sectionHeading(signatures.length === 1 ? 'Firma' : 'Firmas'),
    columns: [
      { label: 'Firma electrónica simple', width: 130 },
      { label: 'Firmante' },
      { label: 'Registro', width: 185 },
    ],
    rows: signatures.map((signature) => [
      picture(signature.signatureKey, images, 130, 48),
      [strong(signature.signerName), `RUT ${signature.signerRut}`, small(signature.capacity)],
      {
        fontSize: 7.5,
        stack: [
          labelled('Hora del dispositivo', formatInstant(signature.signedAt)),
          labelled('Hora del servidor', formatInstant(signature.createdAt)),
          labelled('Dirección IP', signature.ip.replace(/^::ffff:/, '')),
          labelled('Dispositivo', describeDevice(signature.device)),
        ],
      },
    ]),
  });
}

function verification({ proof, verifyUrl }: Evidence): Content {
  return together(sectionHeading('Verificación'), {
    columnGap: 16,
    columns: [
      { width: 'auto', stack: [{ qr: verifyUrl, fit: 100, eccLevel: 'M' }] },
      [
        small('Código de verificación'),
        { text: proof.code, fontSize: 13, bold: true, marginBottom: 4 },
        'Para comprobar que este documento no ha cambiado y saber si tiene una versión más reciente, escanee el código QR o visite:',
        { text: verifyUrl, link: verifyUrl, color: ink.primary, marginBottom: 4 },
        small(
          'Documento suscrito con firma electrónica simple (Ley 19.799). El sello digital del archivo PDF permite detectar cualquier cambio posterior. Las horas son las de Chile continental.',
        ),
      ],
    ],
  });
}

function fingerprints({ proof, signatures, photoKeys, hashes, head }: Evidence): Content {
  const row = (label: string, hash = ''): Content[] => [small(label), { text: hash, fontSize: 7 }];
  return table({
    heading: subheading('Huellas digitales'),
    dense: true,
    columns: [{ label: 'Elemento' }, { label: 'SHA-256 del original', width: 300 }],
    rows: [
      row('Contenido firmado', proof.contentHash),
      row(`Historial, hasta la entrada N.º ${formatNumber(head.seq)}`, head.hash),
      ...signatures.map(({ signerName, signatureKey }) => row(`Firma de ${signerName}`, hashes[signatureKey])),
      ...photoKeys.map((key, index) => row(`Foto ${index + 1}`, hashes[key])),
    ],
  });
}

/** Closes every signed document: who signed, how to check it, and the hashes that tie it to its sources. */
export function evidenceSection(evidence: Evidence): Content[] {
  return [signatureTable(evidence), verification(evidence), fingerprints(evidence)];
}
