import { onDemand } from '../../components/common/onDemand';
import type { Provider } from '../../services/ai/providers';
import type { Routes } from '../route';

export interface AssistantParams {
  Assistant: undefined;
  Voice: undefined;
  /** Opens at that provider's key, or at its list of models. */
  AiSettings: { provider?: Provider; pick?: 'model' } | undefined;
}

export const assistantRoutes: Routes<AssistantParams> = {
  Assistant: {
    path: 'assistant',
    screen: onDemand(async () => (await import('../../screens/assistant')).AssistantScreen),
    isPanel: true,
  },
  Voice: {
    path: 'voice',
    screen: onDemand(async () => (await import('../../screens/assistant')).VoiceScreen),
    isPanel: true,
  },
  AiSettings: {
    path: 'settings/ai',
    screen: onDemand(async () => (await import('../../screens/assistant')).AiSettingsScreen),
    isPanel: true,
  },
};
