import { randomBytes } from 'node:crypto';
import { CONSENT_RETURN, Refusal } from '@fourmost/core';
import {
  providerRefusal,
  type AuthorizeRequest,
  type ConsentPage,
  type EventsRequest,
  type ExchangeRequest,
  type Grant,
  type GrantRequest,
  type MailProvider,
  type MailRequest,
} from '@fourmost/core/mailbox';
import type { Context } from '../config/context';
import { PROVIDER_ORIGINS } from '../config/mailbox.config';
import { isLiveState, spendState, storeState } from '../models/mailbox.model';
import { digest } from '../utils/digest';
import { google } from './mailbox/google.provider';
import { microsoft } from './mailbox/microsoft.provider';
import { oauthClient, oauthFailure, signInFailure } from './mailbox/oauth';
import { optionalText } from './mailbox/upstream';

const callbackQuery = oauthFailure.extend({ state: optionalText, code: optionalText });

/** Passes tokens and mail between a device and its provider, and keeps neither. */
export function createMailboxService(context: Context) {
  const { db, settings, providerOrigins = PROVIDER_ORIGINS } = context;
  const providers = { GOOGLE: google(providerOrigins), MICROSOFT: microsoft(providerOrigins) };
  const callback = `${context.apiOrigin ?? settings.PUBLIC_URL}/api/mailbox/callback`;

  function clientOf(name: MailProvider) {
    const [id, secret] = [settings[`${name}_CLIENT_ID`], settings[`${name}_CLIENT_SECRET`]];
    if (!id || !secret) throw new Refusal('NOT_CONFIGURED');
    return { ...providers[name], ...oauthClient(providers[name], { id, secret, callback }) };
  }

  return {
    async authorize(request: AuthorizeRequest, userId: string): Promise<ConsentPage> {
      // The way back is in the state, so that even an expired sign-in returns to its app.
      const state = `${request.returnTo}.${randomBytes(32).toString('base64url')}`;
      const url = clientOf(request.provider).consentUrl(request, state);
      await storeState(db, { ...request, state, userId }, request.provider);
      return { url, state };
    },

    /** The outcome goes in the fragment, which reaches no server's log. */
    async returnAddress(query: unknown) {
      const { state, code, ...failure } = callbackQuery.parse(query);
      const outcome = new URLSearchParams({ state });
      if (!code) outcome.set('error', signInFailure(failure));
      else if (await isLiveState(db, state)) outcome.set('code', code);
      else outcome.set('error', 'signInExpired');
      const { app, web } = CONSENT_RETURN;
      return `${state.startsWith('app.') ? app : settings.PUBLIC_URL + web}#${outcome}`;
    },

    async exchange(request: ExchangeRequest, userId: string): Promise<Grant> {
      const codeChallenge = digest(request.codeVerifier);
      const provider = await spendState(db, { state: request.state, userId, codeChallenge });
      if (!provider) throw providerRefusal('signInExpired');
      const client = clientOf(provider);
      const granted = await client.exchange(request);
      const accountEmail = (await client.readAddress(granted.accessToken)).toLowerCase();
      return { ...granted, provider, accountEmail };
    },

    refresh: ({ provider, refreshToken }: GrantRequest) => clientOf(provider).refresh(refreshToken),
    revoke: ({ provider, refreshToken }: GrantRequest) => clientOf(provider).revoke(refreshToken),
    listMail: (request: MailRequest) => clientOf(request.provider).listMail(request),
    listEvents: (request: EventsRequest) => clientOf(request.provider).listEvents(request),
  };
}
