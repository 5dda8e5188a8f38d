import { ERRORS, Refusal, type ApiReply } from '@fourmost/core';
import { create, type AxiosInstance, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 30_000;

/** No answer, or one that is not our server's, such as a hotel network's sign-in page. */
export class Unreachable extends Error {}

export interface Api {
  serverUrl: string;
  /** Resolves with `data`. Rejects with the server's `Refusal`, or with `Unreachable`. */
  request<T = void>(config: AxiosRequestConfig): Promise<T>;
  /** Sends `token` from now on, and calls `onRejected` if the server stops taking it. */
  authorize(token: string | null, onRejected?: () => void): void;
}

export function createApi(serverUrl: string): Api {
  const defaults = { baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: () => true };
  // Made for the first request, which the first screen does not wait for.
  let http: AxiosInstance | undefined;
  let bearer: { token: string; onRejected?: () => void } | null = null;

  return {
    serverUrl,

    authorize(token, onRejected) {
      bearer = token === null ? null : { token, onRejected };
    },

    async request<T>(config: AxiosRequestConfig) {
      const sentWith = bearer;
      const headers = { ...config.headers, Authorization: sentWith && `Bearer ${sentWith.token}` };
      const { data: reply } = await (http ??= create(defaults))
        .request<ApiReply<T> | null>({ ...config, headers })
        .catch(() => ({ data: null }));

      if (reply?.success === true) return reply.data;
      if (reply?.success !== false || !(reply.error?.code in ERRORS)) throw new Unreachable();
      // A late refusal of an earlier token says nothing about the present one.
      if (reply.error.code === 'UNAUTHENTICATED' && sentWith === bearer) bearer?.onRejected?.();
      throw new Refusal(reply.error.code, reply.error.details);
    },
  };
}
