import type { TFunction } from 'i18next';
import { failureText } from '../../locales/errorText';
import { AiError } from '../../services/ai/aiClient';
import { PROVIDERS } from '../../services/ai/providers';

export const aiFailureText = (t: TFunction, failure: unknown) =>
  failure instanceof AiError
    ? t(`assistant.errors.${failure.kind}`, { provider: PROVIDERS[failure.provider].name })
    : failureText(t, failure);
