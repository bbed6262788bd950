import { generateKeyPairSync, type RSAKeyPairOptions } from 'node:crypto';
import forge from 'node-forge';

export const PEM_ENCODINGS = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
} as const;

const KEY_OPTIONS: RSAKeyPairOptions<'pem', 'pem'> = { modulusLength: 2048, ...PEM_ENCODINGS };
const VALIDITY_MS = 86_400_000;

/** Creates a self-signed certificate for loopback, and its key. */
export const createCertificate = (): { key: string; cert: string } => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', KEY_OPTIONS);
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    {
      name: 'subjectAltName',
      altNames: [
        { type: 2, value: 'localhost' },
        { type: 7, ip: '127.0.0.1' },
      ],
    },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
};
