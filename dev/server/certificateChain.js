import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

const { Certificate } = jsrsasign.KJUR.asn1.x509;

const AUTHORITY = { extname: 'basicConstraints', cA: true };
// Apple's verifier looks for these marks, whose value is an ASN.1 null.
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const SIGNER_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

export const createKeyPair = () =>
  generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

function issue(commonName, extensions, issuer) {
  const own = { ...createKeyPair(), name: { str: `/CN=${commonName}` } };
  const certificate = new Certificate({
    serial: { int: 1 },
    subject: own.name,
    sbjpubkey: own.publicKey,
    issuer: (issuer ?? own).name,
    cakey: (issuer ?? own).privateKey,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    ext: extensions,
    sigalg: 'SHA256withECDSA',
  });
  return { ...own, pem: certificate.getPEM(), der: Buffer.from(certificate.tohex(), 'hex') };
}

/** A new chain shaped like Apple's, and a function that signs data as the App Store does. */
export function createCertificateChain() {
  const root = issue('Dev root', [AUTHORITY]);
  const intermediate = issue('Dev intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const signer = issue('Dev signer', [SIGNER_MARK], intermediate);
  const x5c = [signer, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.pem,
    sign: payload => jwt.sign(payload, signer.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
