import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { decodeJwt, jwtVerify } from 'jose';

// Apple's root also vouches for every developer's certificate. These mark the App Store's own.
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_CA = '1.2.840.113635.100.6.2.1';

const hasExtension = ({ raw }: X509Certificate, id: string) =>
  AsnConvert.parse(raw, Certificate).tbsCertificate.extensions?.some(({ extnID }) => extnID === id);

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const wasValidAt = ({ validFrom, validTo }: X509Certificate, time: number) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

function trustedKey(x5c: string[], rootFingerprint: string, signedAt: number) {
  const chain = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  const [leaf, intermediate, root] = chain;
  const isTrusted =
    chain.length === 3 &&
    leaf &&
    intermediate &&
    root?.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, DEVELOPER_RELATIONS_CA) &&
    hasExtension(leaf, RECEIPT_SIGNER) &&
    chain.every((certificate) => wasValidAt(certificate, signedAt));
  if (!isTrusted) throw new Error('The certificate chain is not the App Store’s.');
  return leaf.publicKey;
}

/** The payload of something that the App Store signed. Rejects anything else. */
export async function readSigned(jws: string, rootFingerprint: string): Promise<unknown> {
  const signedAt = Number(decodeJwt(jws).signedDate);
  const { payload } = await jwtVerify(
    jws,
    ({ x5c = [] }) => trustedKey(x5c, rootFingerprint, signedAt),
    { algorithms: ['ES256'] },
  );
  return payload;
}
