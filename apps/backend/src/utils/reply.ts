import type { Response } from 'express';

/** Sends JSON text, such as PostgreSQL builds, as a reply's `data` without parsing it. */
export function replyWithJson(response: Response, json: string) {
  response.type('json').send(`{"success":true,"data":${json}}`);
}

export const reply = (response: Response, data: unknown = null) =>
  replyWithJson(response, JSON.stringify(data));
