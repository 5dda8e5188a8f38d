import axios from 'axios';
import { purchaseRefused } from './verifier';

export const storeHttp = axios.create({ timeout: 10_000, maxRedirects: 0 });

/** Reads a purchase from a store's API. Only "no such purchase" is a refusal; the rest are outages. */
export async function readFromStore(url: string, token: string): Promise<unknown> {
  const { status, data } = await storeHttp.get<unknown>(url, {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (code) => [200, 400, 404, 410].includes(code),
  });
  if (status !== 200) throw purchaseRefused(status === 410 ? 'expired' : 'invalid');
  return data;
}
