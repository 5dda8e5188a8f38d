import { creating, Refusal, type Locale } from '@fourmost/core';
import {
  buildPrompt,
  TEST_PROMPT,
  type Answer,
  type Inquiry,
  type Prompt,
  type Proposal,
} from '@fourmost/core/assistant';
import { AiError, type AiClient, type AiKey, type Speech } from '../../services/ai/aiClient';
import { PROVIDERS, type Provider } from '../../services/ai/providers';
import { pauseChanged } from '../slices/assistantSlice';
import type { AppThunk } from '../thunk';
import { chooseModel, readKey } from './keys';
import { savedLastRequest } from './onDevice';

const PAUSE_MS = 30_000;

type Call<T> = AppThunk<Promise<T>>;

const withClient =
  <T>(key: AiKey, job: (client: AiClient) => Promise<T>): Call<T> =>
  async (dispatch, _getState, { services }) => {
    try {
      return await job(await services.connectAi(key));
    } catch (thrown) {
      if (thrown instanceof AiError && thrown.kind === 'timeout') {
        dispatch(pauseChanged(true));
        setTimeout(() => dispatch(pauseChanged(false)), PAUSE_MS);
      }
      throw thrown;
    }
  };

const send =
  (key: AiKey, prompt: Prompt, signal: AbortSignal): Call<string> =>
  async (dispatch) => {
    const { provider, model } = key;
    const { system, turns } = prompt;
    const sentAt = new Date().toISOString();
    await dispatch(savedLastRequest()).write({ provider, model, sentAt, system, turns });
    return dispatch(withClient(key, (client) => client.complete(prompt, signal)));
  };

export interface StoredAnswer extends Answer {
  /** With the ids of the suggestions that they became. */
  proposals: (Proposal & { id: string })[];
}

/** Asks the chosen provider, and stores what it proposes. No task changes. */
export const ask =
  (inquiry: Inquiry, signal: AbortSignal): Call<StoredAnswer> =>
  async (dispatch, _getState, { services, account }) => {
    const key = await dispatch(readKey());
    const { prompt, read } = buildPrompt(inquiry);
    const answer = read(await dispatch(send(key, prompt, signal)));
    if (!answer) throw new AiError('badReply', key.provider);

    const proposals = answer.proposals.map((proposal) => ({ ...proposal, id: services.newId() }));
    const intents = proposals.map(({ id, ...fields }) =>
      creating('suggestion', id, { ...fields, origin: inquiry.origin }),
    );
    if (intents.length > 0 && !signal.aborted) {
      const outcome = account?.engine.save({ intents });
      if (outcome?.ok === false) throw new Refusal(outcome.error.code);
    }
    return { ...answer, proposals };
  };

export const transcribe =
  (provider: Provider, speech: Speech, locale: Locale, signal: AbortSignal): Call<string> =>
  async (dispatch) => {
    const key = await dispatch(readKey(provider));
    const hear = async (client: AiClient) => client.transcribe?.(speech, locale, signal);
    return (await dispatch(withClient(key, hear)))?.trim() ?? '';
  };

export const listModels =
  (provider: Provider, signal: AbortSignal): Call<string[]> =>
  async (dispatch) =>
    dispatch(withClient(await dispatch(readKey(provider)), (client) => client.listModels(signal)));

/** Gives a key that has just been saved a model that its provider lists. */
export const settleModel =
  (provider: Provider, signal: AbortSignal): Call<void> =>
  async (dispatch) => {
    const listed = await dispatch(listModels(provider, signal));
    const key = await dispatch(readKey(provider));
    const wanted = [key.model, ...PROVIDERS[provider].preferredModels];
    const model = wanted.find((id) => listed.includes(id)) ?? listed[0];
    if (model && model !== key.model) await dispatch(chooseModel(provider, model));
  };

export const testKey =
  (provider: Provider, signal: AbortSignal): Call<void> =>
  async (dispatch) => {
    await dispatch(send(await dispatch(readKey(provider)), TEST_PROMPT, signal));
  };
