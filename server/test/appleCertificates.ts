import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { type JWTPayload, SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  name: string;
  keys: webcrypto.CryptoKeyPair;
}

async function createCertificate(name: string, extensions: Extension[], issuer?: Issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2027-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { name, keys, certificate };
}

export function createRoot() {
  return createCertificate('Test Root', [new BasicConstraintsExtension(true)]);
}

/** Creates a chain under `root` that is shaped like the App Store's and valid during 2026. */
export async function createSigner(
  root: Awaited<ReturnType<typeof createRoot>>,
  { leafOid = '1.2.840.113635.100.6.11.1', intermediateOid = '1.2.840.113635.100.6.2.1' } = {},
) {
  const intermediate = await createCertificate(
    'Test Intermediate',
    [new BasicConstraintsExtension(true), new Extension(intermediateOid, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'Test Leaf',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    chain,
    sign: (payload: JWTPayload, x5c = chain) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}
