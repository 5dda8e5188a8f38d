import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readFromStore, storeHttp } from './storeHttp';
import { purchaseRefused, type StoreReport, type Verifier } from './verifier';

export const PLAY = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
};

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** The token becomes part of a URL, and the purchase's key: it must have one spelling only. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

/** Paused, on hold and expired all count as expired. A cancelled one runs to its end. */
const STATES: Record<string, StoreReport['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'paid',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'paid',
  SUBSCRIPTION_STATE_CANCELED: 'paid',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const itemSchema = z.object({
  productId: z.string(),
  /** Missing until the first payment is through. */
  expiryTime: z.coerce.date().default(() => new Date()),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.tuple([itemSchema], itemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: buyerSchema,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: buyerSchema }).optional(),
});

interface Credentials {
  appId: string;
  clientEmail: string;
  privateKey: KeyObject;
}

export function playVerifier(
  { appId, clientEmail, privateKey }: Credentials,
  { apiUrl, tokenUrl }: typeof PLAY,
): Verifier {
  let access = { token: '', until: 0 };

  async function accessToken() {
    if (Date.now() < access.until) return access.token;
    const assertion = await new SignJWT({ iss: clientEmail, aud: tokenUrl, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const form = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
    const { data } = await storeHttp.post<unknown>(tokenUrl, new URLSearchParams(form));
    const grant = grantSchema.parse(data);
    access = { token: grant.access_token, until: Date.now() + (grant.expires_in - 60) * 1000 };
    return access.token;
  }

  async function report(key: string): Promise<StoreReport> {
    if (!PURCHASE_TOKEN.test(key)) throw purchaseRefused('invalid');
    const url = `${apiUrl}/androidpublisher/v3/applications/${appId}/purchases/subscriptionsv2/tokens/${key}`;
    const found = subscriptionSchema.parse(await readFromStore(url, await accessToken()));
    const [item] = found.lineItems;
    // One that was taken up again in the Play Store names only the buyer of the one before.
    const buyer =
      found.externalAccountIdentifiers ??
      found.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      key,
      isSandbox: found.testPurchase !== undefined,
      state: STATES[found.subscriptionState] ?? 'expired',
      productId: item.productId,
      buyerId: buyer?.obfuscatedExternalAccountId,
      expiresAt: item.expiryTime,
      renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      replacedKey: found.linkedPurchaseToken,
    };
  }

  return { verify: report, lookUp: ({ key }) => report(key) };
}
