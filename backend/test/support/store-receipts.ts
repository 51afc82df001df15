import 'reflect-metadata';

import { createHash, generateKeyPairSync, sign } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID } from '../../src/packs/apple-certificates';

export const APP_ID = 'app.duru.planner';
export const PURCHASE_TIMESTAMP = Date.parse('2027-01-01T00:00:00Z');

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate({ name, issuer, isCa, oid, notAfter = '2030-01-01' }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** A chain shaped like Apple's. `overrides` changes the options of `intermediate` or `leaf`. */
export async function createAppleChain(overrides = {}) {
  const root = await issueCertificate({ name: 'Root', isCa: true });
  const intermediate = await issueCertificate({
    name: 'Intermediate',
    issuer: root,
    isCa: true,
    oid: INTERMEDIATE_EXTENSION_OID,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Leaf',
    issuer: intermediate,
    isCa: false,
    oid: LEAF_EXTENSION_OID,
    ...overrides.leaf,
  });
  return {
    rootSha256: createHash('sha256').update(root.der).digest('hex'),
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
    signingKey: leaf.keys.privateKey,
  };
}

export function signAppleTransaction({ x5c, signingKey, alg = 'ES256' }, fields = {}) {
  return new SignJWT({
    bundleId: APP_ID,
    productId: 'self_pack',
    transactionId: '2000000001',
    environment: 'Production',
    purchaseDate: PURCHASE_TIMESTAMP,
    signedDate: PURCHASE_TIMESTAMP,
    ...fields,
  })
    .setProtectedHeader({ alg, x5c })
    .sign(signingKey);
}

export function createPlayKeys() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    licenceKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    privateKey,
  };
}

export function signPlayPurchase({ privateKey }, fields = {}) {
  const signedData = JSON.stringify({
    packageName: APP_ID,
    productId: 'self_pack',
    purchaseTime: PURCHASE_TIMESTAMP,
    purchaseState: 0,
    purchaseToken: 'play-token',
    ...fields,
  });
  const signature = sign('sha1', Buffer.from(signedData), privateKey).toString('base64');
  return JSON.stringify({ signedData, signature });
}
