import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const CertificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const ChainSchema = z.tuple([CertificateSchema, CertificateSchema, CertificateSchema]);

async function isTrustedChain(
  [leaf, intermediate, root]: z.output<typeof ChainSchema>,
  rootFingerprint: string,
  date: Date,
): Promise<boolean> {
  return (
    Buffer.from(await root.getThumbprint('SHA-256')).toString('hex') === rootFingerprint &&
    leaf.getExtension(LEAF_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_OID) !== null &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await root.verify({ date })) &&
    (await intermediate.verify({ date, publicKey: root })) &&
    (await leaf.verify({ date, publicKey: intermediate }))
  );
}

/**
 * Returns the payload of an App Store JWS, or null unless its signature is valid and its
 * certificates led, at its `signedDate`, to the root with the SHA-256 `rootFingerprint`.
 */
export async function verifySignedPayload(jws: string, rootFingerprint: string): Promise<unknown> {
  try {
    const chain = ChainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = decodeJwt(jws);
    const signedAt = z.coerce.date().parse(payload.signedDate);
    if (!(await isTrustedChain(chain, rootFingerprint, signedAt))) return null;
    await compactVerify(jws, await importX509(chain[0].toString('pem'), 'ES256'), {
      algorithms: ['ES256'],
    });
    return payload;
  } catch {
    // Every step above only decodes or checks `jws`, so any error means that it is invalid.
    return null;
  }
}
