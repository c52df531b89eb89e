import { createHash, verify, X509Certificate } from 'node:crypto';
import forge from 'node-forge';

type Asn1 = forge.asn1.Asn1;
const { asn1 } = forge;

const MESSAGE_DIGEST = '1.2.840.113549.1.9.4';
const SIGNING_CERTIFICATE_V2 = '1.2.840.113549.1.9.16.2.47';

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();
const children = (node?: Asn1) => (Array.isArray(node?.value) ? node.value : []);
const octets = (node?: Asn1) => Buffer.from(typeof node?.value === 'string' ? node.value : '', 'binary');
const encoded = (node: Asn1) => Buffer.from(asn1.toDer(node).getBytes(), 'binary');
const firstTagged = (nodes: Asn1[]) => nodes.find((node) => node.tagClass === asn1.Class.CONTEXT_SPECIFIC);
const firstOctets = (nodes: Asn1[]) => octets(nodes.find((node) => node.type === asn1.Type.OCTETSTRING));

/** The parts of a CMS SignedData with one signer (RFC 5652). Null if it does not parse. */
function readCms(hex: string) {
  try {
    // The signature is padded with zeros to fill its slot.
    const options = { parseAllBytes: false, decodeBitStrings: false };
    const contentInfo = asn1.fromDer(forge.util.hexToBytes(hex), options as never);
    const signedData = children(children(firstTagged(children(contentInfo)))[0]);
    const signerInfo = children(children(signedData.at(-1))[0]);
    return {
      certificates: children(firstTagged(signedData)).map(encoded),
      attributes: children(firstTagged(signerInfo)),
      signature: firstOctets(signerInfo),
    };
  } catch {
    return null;
  }
}

/** Why a PDF's PAdES seal does not hold, or null if it does. It shares no code with the library that seals. */
export function sealFault(bytes: Uint8Array): string | null {
  const pdf = Buffer.from(bytes);
  const source = pdf.toString('latin1');
  const range = [...source.matchAll(/\/ByteRange\s*\[\s*(\d+)\s+(\d+)\s+(\d+)\s+(\d+)\s*\]/g)].at(-1);
  if (!range || !/\/SubFilter\s*\/ETSI\.CAdES\.detached/.test(source)) return 'no PAdES signature';

  const [start, gapStart, gapEnd, rest] = range.slice(1).map(Number) as [number, number, number, number];
  const hex = /^<([0-9a-f]+)>$/i.exec(source.slice(gapStart, gapEnd))?.[1];
  if (start !== 0 || gapEnd + rest !== pdf.length || !hex) return 'the signature does not cover the whole file';

  const cms = readCms(hex);
  if (!cms) return 'the signature is malformed';
  const attribute = (oid: string) => {
    const found = cms.attributes
      .map(children)
      .find(([type]) => octets(type).toString('binary') === asn1.oidToDer(oid).getBytes());
    return children(found?.[1])[0];
  };

  const digest = sha256(Buffer.concat([pdf.subarray(0, gapStart), pdf.subarray(gapEnd)]));
  if (!digest.equals(octets(attribute(MESSAGE_DIGEST)))) return 'the content changed';

  const [certificateId] = children(children(attribute(SIGNING_CERTIFICATE_V2))[0]);
  const certificate = cms.certificates.find((der) => sha256(der).equals(firstOctets(children(certificateId))));
  if (!certificate) return 'signing-certificate-v2 names no enclosed certificate';

  const signed = encoded(asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SET, true, cms.attributes));
  return verify('sha256', signed, new X509Certificate(certificate).publicKey, cms.signature)
    ? null
    : 'the signature is not the certificate’s';
}

export function verifySeal(bytes: Uint8Array): boolean {
  return sealFault(bytes) === null;
}
