import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate(name, issuer, { isCa, oid, notAfter = new Date('2099-01-01') }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isCa), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return { certificate, privateKey: keys.privateKey };
}

export function createRootCertificate() {
  return createCertificate('Test Root', null, { isCa: true });
}

/** Returns a function that signs a payload as the App Store does, with a new chain below `root`. */
export async function createSigner(root, overrides = {}) {
  const intermediate = await createCertificate('Test Intermediate', root, {
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('Test Leaf', intermediate, {
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
}
