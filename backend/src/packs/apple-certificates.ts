// Required by @peculiar/x509.
import 'reflect-metadata';

import assert from 'node:assert';
import { createHash, X509Certificate, type KeyObject } from 'node:crypto';

import { z } from 'zod';

/** Apple signs many certificates. These extensions mark the two that sign for the App Store. */
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform(text => new X509Certificate(Buffer.from(text, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timestamp: number): boolean {
  return Date.parse(validFrom) <= timestamp && timestamp <= Date.parse(validTo);
}

async function hasExtension({ raw }: X509Certificate, oid: string): Promise<boolean> {
  // node:crypto cannot read custom extensions. The import is deferred to keep start-up fast.
  const x509 = await import('@peculiar/x509');
  return new x509.X509Certificate(raw).getExtension(oid) !== null;
}

/** Verifies a JWS header's `x5c` chain as it stood at `signedDate`, and returns the leaf's key. */
export async function verifyAppleChain(
  x5c: unknown,
  rootSha256: string,
  signedDate: number,
): Promise<KeyObject> {
  const chain = chainSchema.parse(x5c);
  const [leaf, intermediate, root] = chain;
  assert(
    createHash('sha256').update(root.raw).digest('hex') === rootSha256,
    'the root certificate is not the pinned one',
  );
  assert(isIssuedBy(intermediate, root), 'the root did not issue the intermediate certificate');
  assert(isIssuedBy(leaf, intermediate), 'the intermediate did not issue the leaf certificate');
  assert(
    chain.every(certificate => isValidAt(certificate, signedDate)),
    'a certificate was not valid at signedDate',
  );
  assert(
    await hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID),
    'the intermediate certificate lacks the App Store extension',
  );
  assert(
    await hasExtension(leaf, LEAF_EXTENSION_OID),
    'the leaf certificate lacks the App Store extension',
  );
  return leaf.publicKey;
}
