import { generateKeyPairSync, randomBytes } from 'node:crypto';
import forge from 'node-forge';
import type { Seal } from '../apps/server/src/services/pdf/request';

const DAY_MS = 86_400_000;

/** A fresh self-signed certificate. PDF readers show its seals as intact, from an unknown issuer. */
export function makeTestSeal(): Seal {
  const pair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = forge.pki.privateKeyFromPem(pair.privateKey.export({ type: 'pkcs1', format: 'pem' }).toString());
  const name = [{ name: 'commonName', value: 'Treile (sello de prueba)' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(key, forge.md.sha256.create());

  const password = randomBytes(12).toString('hex');
  const p12 = forge.pkcs12.toPkcs12Asn1(key, certificate, password, { algorithm: 'aes256' });
  return { p12: new Uint8Array(Buffer.from(forge.asn1.toDer(p12).getBytes(), 'binary')), password };
}
