import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import { DAY_MS } from '@fourmost/core';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';

const ECDSA_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const COMMON_NAME = '2.5.4.3';
const ASN1_NULL = Uint8Array.of(5, 0);

interface Holder {
  name: string;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

interface Terms {
  issuer?: Holder;
  isAuthority?: boolean;
  marker?: string;
  notAfter?: Date;
}

function nameOf(utf8String: string) {
  const value = new x509.AttributeValue({ utf8String });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME, value });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

const extension = (extnID: string, value: ArrayBuffer | Uint8Array) =>
  new x509.Extension({ extnID, extnValue: new OctetString(value) });

function issue(name: string, { issuer, isAuthority = false, marker, notAfter }: Terms): Holder {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }));
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_SHA256,
    issuer: nameOf(issuer?.name ?? name),
    subject: nameOf(name),
    validity: new x509.Validity({
      notBefore: new Date(Date.now() - 365 * DAY_MS),
      notAfter: notAfter ?? new Date(Date.now() + 365 * DAY_MS),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      extension(x509.id_ce_basicConstraints, constraints),
      ...(marker ? [extension(marker, ASN1_NULL)] : []),
    ]),
  });
  const signed = Buffer.from(AsnConvert.serialize(tbsCertificate));
  const signatureValue = Uint8Array.from(
    sign('sha256', signed, issuer?.privateKey ?? privateKey),
  ).buffer;
  const whole = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_SHA256,
    signatureValue,
  });
  return {
    name,
    privateKey,
    certificate: new X509Certificate(Buffer.from(AsnConvert.serialize(whole))),
  };
}

type Chain = [leaf: Holder, intermediate: Holder, root: Holder];

export const newRoot = () => issue('Root', { isAuthority: true });

/** A chain like the App Store's, but for what `flaws` changes. */
export function chainUnder(
  root: Holder,
  flaws: { leaf?: Terms; intermediate?: Terms } = {},
): Chain {
  const intermediate = issue('Intermediate', {
    issuer: root,
    isAuthority: true,
    marker: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = issue('Leaf', {
    issuer: intermediate,
    marker: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  });
  return [leaf, intermediate, root];
}

export const signWith = (chain: Holder[], payload: object) =>
  new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({
      alg: 'ES256',
      x5c: chain.map(({ certificate }) => certificate.raw.toString('base64')),
    })
    .sign(chain[0]!.privateKey);
