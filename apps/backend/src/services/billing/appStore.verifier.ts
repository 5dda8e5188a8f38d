import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readSigned } from './appleSignature';
import { readFromStore } from './storeHttp';
import { purchaseRefused, type StoreReport, type Verifier } from './verifier';

export const APP_STORE = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  /** SHA-256 of Apple Root CA - G3, which is valid until April 2039. */
  rootFingerprint:
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
};

const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().default(0),
});

const latestSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(latestSchema) })),
});

interface Credentials {
  appId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function appStoreVerifier(
  { appId, issuerId, keyId, privateKey }: Credentials,
  { productionUrl, sandboxUrl, rootFingerprint }: typeof APP_STORE,
): Verifier {
  const read = async <T>(schema: z.ZodType<T>, jws: string) =>
    schema.parse(await readSigned(jws, rootFingerprint));

  const signToken = () =>
    new SignJWT({ iss: issuerId, aud: 'appstoreconnect-v1', bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);

  async function report(key: string, isSandbox: boolean): Promise<StoreReport> {
    const url = `${isSandbox ? sandboxUrl : productionUrl}/inApps/v1/subscriptions/${key}`;
    const { data } = statusesSchema.parse(await readFromStore(url, await signToken()));
    const latest = data
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === key);
    if (!latest) throw purchaseRefused('invalid');

    const transaction = await read(transactionSchema, latest.signedTransactionInfo);
    const renewal = await read(renewalSchema, latest.signedRenewalInfo);
    const isPaid = latest.status === ACTIVE || latest.status === IN_GRACE_PERIOD;
    return {
      key,
      isSandbox,
      state: transaction.revocationDate ? 'refunded' : isPaid ? 'paid' : 'expired',
      productId: transaction.productId,
      buyerId: transaction.appAccountToken,
      expiresAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate)),
      renews: renewal.autoRenewStatus === 1,
    };
  }

  return {
    /** A signature outlives a refund, so it only says which subscription to ask about. */
    async verify(proof) {
      const transaction = await read(transactionSchema, proof).catch(() => null);
      if (transaction?.bundleId !== appId) throw purchaseRefused('invalid');
      return report(transaction.originalTransactionId, transaction.environment === 'Sandbox');
    },
    lookUp: ({ key, isSandbox }) => report(key, isSandbox),
  };
}
