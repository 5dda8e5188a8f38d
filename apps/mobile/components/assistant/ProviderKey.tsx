import CircleCheck from '@lucide/icons/icons/circle-check';
import Cpu from '@lucide/icons/icons/cpu';
import PlugZap from '@lucide/icons/icons/plug-zap';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { PROVIDERS, type Provider } from '../../services/ai/providers';
import { chooseModel, removeKey } from '../../store/assistant/keys';
import { settleModel, testKey } from '../../store/assistant/requests';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { Banner } from '../common/Banner';
import { RowCard } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Spinner } from '../common/Spinner';
import { aiFailureText } from './aiFailureText';
import { KeyForm } from './KeyForm';
import { ModelSheet } from './ModelSheet';
import { useAiCall } from './useAiCall';

interface ProviderKeyProps {
  provider: Provider;
  /** Undefined while the provider has no key. */
  model: string | undefined;
  startsAtModels: boolean;
}

/** Entry, test, model and removal of one provider's key. */
export function ProviderKey({ provider, model, startsAtModels }: ProviderKeyProps) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const canReach = useAppSelector(selectCanReachAi);
  const call = useAiCall();
  const [works, setWorks] = useState(false);
  const [isPicking, setPicking] = useState(startsAtModels);
  const { name } = PROVIDERS[provider];

  const run: typeof call.run = (...job) => {
    setWorks(false);
    return call.run(...job);
  };

  async function remove() {
    const isSure = await confirm({
      icon: Trash,
      color: 'danger',
      title: t('assistant.settings.removeTitle'),
      message: t('assistant.settings.removeMessage', { provider: name }),
      confirmLabel: t('assistant.settings.remove'),
    });
    if (isSure) await run(() => removeKey(provider));
  }

  return (
    <Section title={name}>
      <KeyForm
        provider={provider}
        replaces={!!model}
        onSaved={() => canReach && run((signal) => settleModel(provider, signal))}
      />
      {works && (
        <Banner icon={CircleCheck} color="success" message={t('assistant.settings.works')} />
      )}
      {!!call.failure && <FailureBanner message={aiFailureText(t, call.failure)} />}
      {!!model && (
        <RowCard>
          <ListRow
            icon={Cpu}
            title={t('assistant.settings.model')}
            value={model}
            onPress={canReach ? () => setPicking(true) : undefined}
          />
          {canReach && (
            <ListRow
              icon={PlugZap}
              title={t('assistant.settings.test')}
              trailing={call.isBusy && <Spinner aria-label={t('common.loading')} size={18} />}
              onPress={() =>
                run(
                  (signal) => testKey(provider, signal),
                  () => setWorks(true),
                )
              }
            />
          )}
          <ListRow
            icon={Trash}
            color="danger"
            title={t('assistant.settings.remove')}
            trailing={null}
            onPress={remove}
          />
        </RowCard>
      )}
      {isPicking && canReach && !!model && (
        <ModelSheet
          provider={provider}
          current={model}
          onPick={(picked) => run(() => chooseModel(provider, picked))}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
