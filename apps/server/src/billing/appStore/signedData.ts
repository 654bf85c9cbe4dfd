import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// DER encodings of the extension ids that mark the App Store's signing certificates. The same root also
// anchors certificates whose keys developers hold. `X509Certificate` has no accessor for extensions.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_EXTENSION_OID = Buffer.from('060a2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_EXTENSION_OID = Buffer.from('060a2a864886f76364060201', 'hex');

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
/** The third certificate is the sender's copy of the root, which is never trusted. */
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/**
 * Returns the payload of a JWS that the App Store signed, and rejects any other.
 * Certificates must be valid at `signedDate`, because a restored transaction can outlive its certificate.
 */
export async function verifySignedData(jws: string, rootCertificate: X509Certificate): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(decodeJwt(jws));

  if (!isIssuedBy(leaf, intermediate) || !isIssuedBy(intermediate, rootCertificate)) {
    throw new Error('x5c does not chain to rootCertificate');
  }
  if (!leaf.raw.includes(LEAF_EXTENSION_OID) || !intermediate.raw.includes(INTERMEDIATE_EXTENSION_OID)) {
    throw new Error('x5c lacks the App Store certificate extensions');
  }
  if (
    ![leaf, intermediate, rootCertificate].every((certificate) => isValidAt(certificate, payload.signedDate))
  ) {
    throw new Error('A certificate of x5c is not valid at signedDate');
  }
  return payload;
}
