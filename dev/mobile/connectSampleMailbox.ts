import type { User } from '@fourmost/core';
import type { Services } from '@fourmost/mobile/services/createServices';
import { SAMPLE_CODE } from '../../test/fakes/mailProvider/sampleAccounts';

/** The example pair of RFC 7636. */
const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const codeChallenge = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

/** Connects the fake provider's Google account by the real exchange, without the consent page. */
export async function connectSampleMailbox(services: Services, user: User) {
  const { Mailboxes } = await import('@fourmost/mobile/services/inbox/Mailboxes');
  const mailboxes = await Mailboxes.open({ services, userId: user.id, isSignedIn: () => true });
  const { relay } = services.inbox;
  const { state } = await relay.authorize({ provider: 'GOOGLE', returnTo: 'app', codeChallenge });
  await mailboxes.add({ state, code: SAMPLE_CODE, codeVerifier });
}
