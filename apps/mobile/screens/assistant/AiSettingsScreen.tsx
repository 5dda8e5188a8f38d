import { useState } from 'react';
import { ProviderKey } from '../../components/assistant/ProviderKey';
import { useAiSetup } from '../../components/assistant/useAiSetup';
import { WhatWasSent } from '../../components/assistant/WhatWasSent';
import { RowCard } from '../../components/common/Card';
import { OptionRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { PROVIDER_IDS, PROVIDERS, type Provider } from '../../services/ai/providers';
import { chooseProvider } from '../../store/assistant/keys';

export function AiSettingsScreen({ route: { params } }: ScreenProps<'AiSettings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setup = useAiSetup();
  const [picked, setPicked] = useState<Provider>();
  const linked = PROVIDER_IDS.find((id) => id === params?.provider);
  const shown = picked ?? linked ?? setup?.provider ?? PROVIDER_IDS[0];

  function pick(provider: Provider) {
    setPicked(provider);
    void dispatch(chooseProvider(provider));
  }

  const standingOf = (provider: Provider) =>
    setup?.models[provider] &&
    t(provider === setup.provider ? 'assistant.settings.inUse' : 'assistant.settings.saved');

  return (
    <Screen title={t('assistant.settings.title')} width="form">
      <Section title={t('assistant.settings.provider')}>
        <RowCard role="radiogroup" aria-label={t('assistant.settings.provider')}>
          {PROVIDER_IDS.map((provider) => (
            <OptionRow
              key={provider}
              title={PROVIDERS[provider].name}
              subtitle={t(
                PROVIDERS[provider].transcribes
                  ? 'assistant.settings.textAndSpeech'
                  : 'assistant.settings.textOnly',
              )}
              value={standingOf(provider)}
              selected={!!setup && provider === shown}
              onPress={() => pick(provider)}
            />
          ))}
        </RowCard>
      </Section>
      {setup ? (
        <ProviderKey
          key={shown}
          provider={shown}
          model={setup.models[shown]}
          startsAtModels={!picked && params?.pick === 'model'}
        />
      ) : (
        <Skeleton />
      )}
      <WhatWasSent />
    </Screen>
  );
}
