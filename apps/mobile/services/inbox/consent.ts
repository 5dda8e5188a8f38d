import { CONSENT_RETURN } from '@fourmost/core';
import { asProviderReason, providerRefusal, type ExchangeRequest } from '@fourmost/core/mailbox';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ConsentRequest, ConsentWindow } from './inbox';
import type { Relay } from './relay';

/**
 * The PKCE verifier is made here. The server builds the consent page's address, because the client
 * id, the scopes, the callback and the state are its own.
 */
export async function promptForConsent(
  relay: Relay,
  wanted: ConsentRequest,
  { returnTo, windowName, lateAnswer }: ConsentWindow,
): Promise<ExchangeRequest> {
  const redirectUri =
    returnTo === 'app' ? CONSENT_RETURN.app : makeRedirectUri({ path: CONSENT_RETURN.web });
  const request = new AuthRequest({ clientId: wanted.provider, redirectUri });
  const { codeChallenge = '' } = await request.getAuthRequestConfigAsync();
  const { url, state } = await relay.authorize({ ...wanted, returnTo, codeChallenge });
  request.state = state;

  const prompted = await request.promptAsync({}, { url, windowName });
  const lateUrl = prompted.type === 'dismiss' && (await lateAnswer?.());
  const result = lateUrl ? request.parseReturnUrl(lateUrl) : prompted;
  if (!('params' in result)) throw providerRefusal('cancelled');
  const { code, error } = result.params;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw providerRefusal(asProviderReason(error) ?? 'signInExpired');
  }
  return { state, code, codeVerifier: request.codeVerifier };
}

/** False if no window is waiting for one. */
export const answerOpener = () => maybeCompleteAuthSession().type === 'success';
