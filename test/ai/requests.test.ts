import { PROVIDER_IDS } from '@fourmost/mobile/services/ai/providers';
import { PROMPT, SECRET, signal, SPEECH, useProviderServer } from './providerServer';
import { ANSWERS } from './replies';

const { answer, client, requests } = useProviderServer();
const { system, schema } = PROMPT;
const turns = PROMPT.turns.map(({ role, text }) => ({ role, content: text }));

const EXPECTED = {
  OPENAI: {
    url: '/v1/responses',
    headers: { authorization: `Bearer ${SECRET}` },
    body: {
      model: 'the-model',
      store: false,
      instructions: system,
      input: turns,
      text: { format: { type: 'json_schema', name: 'reply', strict: true, schema } },
      max_output_tokens: 16_000,
    },
  },
  ANTHROPIC: {
    url: '/v1/messages',
    headers: {
      'x-api-key': SECRET,
      'anthropic-version': '2026-10-21',
      'anthropic-dangerous-direct-browser-access': 'true',
    },
    body: {
      model: 'the-model',
      system,
      messages: turns,
      output_config: { format: { type: 'json_schema', schema } },
      max_tokens: 16_000,
    },
  },
  GEMINI: {
    url: '/v1beta/models/the-model:generateContent',
    headers: { 'x-goog-api-key': SECRET },
    body: {
      store: false,
      systemInstruction: { parts: [{ text: system }] },
      contents: [
        { role: 'user', parts: [{ text: 'One' }] },
        { role: 'model', parts: [{ text: 'Two' }] },
        { role: 'user', parts: [{ text: 'Three' }] },
      ],
      generationConfig: { responseMimeType: 'application/json', responseJsonSchema: schema },
    },
  },
};

test.each(PROVIDER_IDS)('%s is sent just this, and only its final answer is read', async (id) => {
  answer(ANSWERS[id]('{"reply":"Hyvää päivää"}'));
  expect(await client(id).complete(PROMPT, signal)).toBe('{"reply":"Hyvää päivää"}');
  const { body, ...envelope } = EXPECTED[id];
  expect(requests).toMatchObject([envelope]);
  expect(JSON.parse(requests[0].body)).toEqual(body);
});

test('OpenAI’s list keeps the chat models that are still served, newest first', async () => {
  answer({
    data: [
      { id: 'gpt-5.5', created: 1 },
      { id: 'gpt-6-luna', created: 2, shutdown_date: null },
      { id: 'gpt-5', created: 0, shutdown_date: '2020-12-11' },
      ...['gpt-transcribe', 'gpt-image-2', 'text-embedding-3-small'].map((id) => ({ id })),
    ],
  });
  expect(await client('OPENAI').listModels(signal)).toEqual(['gpt-6-luna', 'gpt-5.5']);
  expect(requests[0].url).toBe('/v1/models');
});

test('Anthropic’s list keeps the models that can answer in a schema', async () => {
  const model = (id: string, supported: boolean, lifecycle = 'active') => ({
    id,
    lifecycle,
    capabilities: { structured_outputs: { supported } },
  });
  answer({ data: [model('new', true), model('plain', false), model('old', true, 'retired')] });
  expect(await client('ANTHROPIC').listModels(signal)).toEqual(['new']);
});

test('Gemini’s list is read to its last page', async () => {
  const model = (id: string, method = 'generateContent') => ({
    name: `models/${id}`,
    supportedGenerationMethods: [method],
  });
  answer({
    models: [model('gemini-helium'), model('gemini-x', 'embedContent')],
    nextPageToken: 'a+b',
  });
  answer({ models: [model('gemini-flash-latest'), model('gemini-transcribe-1')] });
  expect(await client('GEMINI').listModels(signal)).toEqual([
    'gemini-helium',
    'gemini-flash-latest',
  ]);
  expect(requests[1].url).toBe('/v1beta/models?pageSize=200&pageToken=a%2Bb');
});

test('OpenAI is sent speech as a named file, with the language as a hint', async () => {
  answer({ text: 'Soita Matille' });
  expect(await client('OPENAI').transcribe!(SPEECH, 'fi', signal)).toBe('Soita Matille');
  const [{ url, headers, body }] = requests;
  const form = await new Response(body, { headers: headers as any }).formData();
  expect(url).toBe('/v1/audio/transcriptions');
  expect(Object.fromEntries(form as any)).toEqual({
    model: 'gpt-transcribe',
    response_format: 'json',
    'languages[]': 'fi',
    file: expect.objectContaining({ name: 'speech.m4a', type: 'audio/m4a', size: 5 }),
  });
});

test('Gemini is sent speech inline, and asked not to store it', async () => {
  answer({
    status: 'completed',
    steps: [
      { type: 'thought' },
      { type: 'model_output', content: [{ type: 'text', text: 'Ring banken' }] },
    ],
  });
  expect(await client('GEMINI').transcribe!(SPEECH, 'sv', signal)).toBe('Ring banken');
  expect(requests[0].url).toBe('/v1beta/interactions');
  expect(JSON.parse(requests[0].body)).toEqual({
    model: 'gemini-transcribe-1',
    store: false,
    input: [{ type: 'audio', mime_type: 'audio/m4a', data: 'c291bmQ=' }],
  });
});
