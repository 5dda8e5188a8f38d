import { PROVIDER_IDS, type Provider } from '@fourmost/mobile/services/ai/providers';
import { PROMPT, SECRET, signal, SPEECH, useProviderServer } from './providerServer';
import { anthropicError, geminiError, openAiError } from './replies';

const { answer, client, requests } = useProviderServer();
const ask = (provider: Provider) => client(provider).complete(PROMPT, signal);

type Row = [kind: string, status: number, body: unknown];

const gemini = (kind: string, code: number, status: string, ...details: object[]): Row => [
  kind,
  code,
  geminiError(code, status, ...details),
];
const quota = (quotaId: string) => ({ violations: [{ quotaId }] });
const incomplete = (reason: string) => ({
  status: 'incomplete',
  incomplete_details: { reason },
  output: [],
});
const stopped = (stop_reason: string) => ({ stop_reason, content: [] });
const finished = (finishReason: string) => ({ candidates: [{ finishReason }] });

const ROWS: Record<Provider, Row[]> = {
  OPENAI: [
    ['keyRejected', 401, openAiError('invalid_api_key')],
    ['notAllowed', 403, openAiError('unsupported_country_region_territory')],
    ['noCredit', 429, openAiError(null, 'insufficient_quota')],
    ['noCredit', 429, openAiError('credit_balance_exhausted')],
    ['noCredit', 429, openAiError('organization_spend_limit_exceeded')],
    ['noCredit', 429, openAiError('project_spend_limit_exceeded')],
    ['noCredit', 429, openAiError('organization_usage_limit_exceeded')],
    ['busy', 429, openAiError('rate_limit_exceeded')],
    ['busy', 429, openAiError('slow_down')],
    ['busy', 503, openAiError('server_is_overloaded')],
    ['modelGone', 404, openAiError('model_not_found')],
    ['badRequest', 400, openAiError('unsupported_parameter')],
    ['cutShort', 200, incomplete('max_output_tokens')],
    ['refused', 200, incomplete('content_filter')],
    ['busy', 200, { status: 'failed', error: { code: 'server_error' }, output: [] }],
    ['badReply', 200, { status: 'failed', error: null, output: [] }],
    [
      'refused',
      200,
      { status: 'completed', output: [{ type: 'message', content: [{ type: 'refusal' }] }] },
    ],
  ],
  ANTHROPIC: [
    ['keyRejected', 401, anthropicError('authentication_error')],
    ['notAllowed', 403, anthropicError('permission_error')],
    ...['Your credit balance is too low', 'You have reached your specified API usage limits'].map(
      (message): Row => ['noCredit', 400, anthropicError('invalid_request_error', { message })],
    ),
    ['noCredit', 402, anthropicError('billing_error')],
    [
      'noCredit',
      429,
      anthropicError('rate_limit_error', {
        details: { error_code: 'enforced_spend_limit_reached' },
      }),
    ],
    ['busy', 429, anthropicError('rate_limit_error')],
    ['busy', 529, anthropicError('overloaded_error')],
    ['busy', 500, anthropicError('api_error')],
    ['modelGone', 404, anthropicError('not_found_error')],
    ['badRequest', 400, anthropicError('invalid_request_error')],
    ['refused', 200, stopped('refusal')],
    ['cutShort', 200, stopped('max_tokens')],
    ['cutShort', 200, stopped('model_context_window_exceeded')],
    ['badReply', 200, stopped('schema_enforcement_failed')],
  ],
  GEMINI: [
    gemini('keyRejected', 400, 'INVALID_ARGUMENT', { reason: 'API_KEY_INVALID' }),
    gemini('badRequest', 400, 'INVALID_ARGUMENT'),
    gemini('keyRejected', 401, 'UNAUTHENTICATED', { reason: 'ACCESS_TOKEN_TYPE_UNSUPPORTED' }),
    gemini('notAllowed', 403, 'PERMISSION_DENIED'),
    gemini('notAllowed', 400, 'FAILED_PRECONDITION'),
    gemini('noCredit', 429, 'RESOURCE_EXHAUSTED', quota('GenerateRequestsPerDayPerProject')),
    gemini('busy', 429, 'RESOURCE_EXHAUSTED', quota('GenerateRequestsPerMinutePerProject')),
    gemini('busy', 503, 'UNAVAILABLE'),
    gemini('modelGone', 404, 'NOT_FOUND'),
    ['refused', 200, { promptFeedback: { blockReason: 'SAFETY' } }],
    ['cutShort', 200, finished('MAX_TOKENS')],
    ['cutShort', 200, finished('CONTINUATION')],
    ['badReply', 200, finished('OTHER')],
    ...['SAFETY', 'RECITATION', 'SPII', 'PROHIBITED_CONTENT', 'BLOCKLIST', 'LANGUAGE'].map(
      (reason): Row => ['refused', 200, finished(reason)],
    ),
  ],
};

describe.each(PROVIDER_IDS)('%s', (provider) => {
  test.each<Row>([
    ...ROWS[provider],
    ['busy', 502, '<html>Bad gateway</html>'],
    ['badReply', 200, '<html>Sign in to this network</html>'],
  ])('%s for %i %j', async (kind, status, body) => {
    answer(body, status);
    await expect(ask(provider)).rejects.toMatchObject({ kind, provider });
  });
});

test.each([
  ['keyRejected', 401, 'authentication'],
  ['notAllowed', 403, 'permission_denied'],
  ['notAllowed', 400, 'failed_precondition'],
  ['noCredit', 402, 'payment_required'],
  ['noCredit', 429, 'quota_exceeded'],
  ['busy', 429, 'rate_limit_exceeded'],
  ['modelGone', 404, 'model_not_found'],
  ['badReply', 200, 'failed'],
])('Gemini’s transcription gives %s for %i %s', async (kind, status, code) => {
  answer(status === 200 ? { status: code } : { error: { code, message: 'No.' } }, status);
  await expect(client('GEMINI').transcribe!(SPEECH, 'en', signal)).rejects.toMatchObject({ kind });
});

test.each<[Provider, number | undefined, object, object]>([
  ['OPENAI', 2, { 'retry-after-ms': '1500', 'retry-after': '9' }, openAiError('slow_down')],
  ['OPENAI', 9, { 'retry-after': '9' }, openAiError('slow_down')],
  ['OPENAI', undefined, {}, openAiError('slow_down')],
  ['ANTHROPIC', 12, { 'retry-after': '12' }, anthropicError('rate_limit_error')],
  ['GEMINI', 38, {}, geminiError(429, 'RESOURCE_EXHAUSTED', { retryDelay: '37.2s' })],
  ['GEMINI', 4, { 'retry-after': '4' }, { error: { code: 'rate_limit_exceeded' } }],
])('%s’s hint to wait is read as %s from %j', async (id, retryAfterSeconds, headers, body) => {
  answer(body, 429, headers);
  await expect(ask(id)).rejects.toMatchObject({ kind: 'busy', retryAfterSeconds });
});

test('an error holds no key, even when the provider quotes it', async () => {
  answer({ error: { message: `Incorrect API key provided: ${SECRET}` } }, 401);
  const error = await ask('OPENAI').catch((thrown) => thrown);
  expect(error.kind).toBe('keyRejected');
  expect(JSON.stringify([error, error.message, error.stack])).not.toContain(SECRET);
});

test('the key does not follow a redirect', async () => {
  answer('', 307, { location: '/elsewhere' });
  answer({});
  await expect(ask('ANTHROPIC')).rejects.toMatchObject({ kind: 'unreachable' });
  expect(requests).toHaveLength(1);
});

test('silence is a timeout, but cancelling is not', async () => {
  const late = client('OPENAI', 20).complete(PROMPT, signal);
  await expect(late).rejects.toMatchObject({ kind: 'timeout' });

  const controller = new AbortController();
  const cancelled = client('OPENAI').complete(PROMPT, controller.signal);
  controller.abort();
  await expect(cancelled).rejects.toMatchObject({ kind: 'unreachable' });
});
