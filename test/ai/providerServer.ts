import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { TEST_PROMPT, type Prompt } from '@fourmost/core/assistant';
import { adapterFor } from '@fourmost/mobile/services/ai/adapters';
import type { Speech } from '@fourmost/mobile/services/ai/aiClient';
import type { Provider } from '@fourmost/mobile/services/ai/providers';

export const SECRET = 'key-of-the-user';
export const { signal } = new AbortController();

export const PROMPT: Prompt = {
  ...TEST_PROMPT,
  turns: [
    { role: 'user', text: 'One' },
    { role: 'assistant', text: 'Two' },
    { role: 'user', text: 'Three' },
  ],
};

export const SPEECH: Speech = {
  file: new File(['sound'], 'speech.m4a', { type: 'audio/m4a' }),
  mimeType: 'audio/m4a',
  base64: async () => 'c291bmQ=',
};

/** A loopback server for one test file. It gives the answers queued, and then never answers. */
export function useProviderServer() {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const answers: { body: unknown; status: number; headers: Record<string, string> }[] = [];
  const server = createServer(async (request, response) => {
    const answer = answers.shift();
    const body = await text(request).catch(() => '');
    if (!answer) return;
    requests.push({ url: request.url, headers: request.headers, body });
    response.writeHead(answer.status, answer.headers);
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => void (requests.length = answers.length = 0));
  afterAll(() => server.close().closeAllConnections());

  return {
    requests,
    answer: (body: unknown, status = 200, headers = {}) => answers.push({ body, status, headers }),
    client(provider: Provider, timeoutMs = 30_000) {
      const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
      return adapterFor({ provider, model: 'the-model', secret: SECRET }, { origin, timeoutMs });
    },
  };
}
