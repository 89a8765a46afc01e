import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {addYears} from 'date-fns/addYears';
import {generateKeyPair, SignJWT} from 'jose';

// The extensions that mark Apple's intermediate and signing certificates.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface CertifiedKey {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface StoreSigner {
  rootCertificate: Buffer;
  signPayload(payload: object): Promise<string>;
}

async function createCertifiedKey(
  commonName: string,
  extensions: Extension[],
  issuer?: CertifiedKey,
): Promise<CertifiedKey> {
  const {publicKey, privateKey} = await generateKeyPair('ES256');
  const subject = `CN=${commonName}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: addYears(Date.now(), -1),
    notAfter: addYears(Date.now(), 1),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-256'},
    extensions,
  });
  return {certificate, privateKey};
}

/** Generates a certificate chain of the App Store's shape, under a new root. */
export async function createStoreSigner(): Promise<StoreSigner> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await createCertifiedKey('Fake Store Root', [
    authorityExtension,
  ]);
  const intermediate = await createCertifiedKey(
    'Fake Store Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertifiedKey(
    'Fake Store Signing',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: payload =>
      new SignJWT({signedDate: Date.now(), ...payload})
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
