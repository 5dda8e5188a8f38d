import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { Provider } from '../../services/ai/providers';
import { listModels } from '../../store/assistant/requests';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { OptionRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { aiFailureText } from './aiFailureText';
import { useAiCall } from './useAiCall';

interface ModelSheetProps {
  provider: Provider;
  current: string;
  onPick(model: string): void;
  onClose(): void;
}

/** The models that the provider lists for this key right now. */
export function ModelSheet({ provider, current, onPick, onClose }: ModelSheetProps) {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useAiCall();
  const [models, setModels] = useState<string[] | null>(null);
  const load = useCallback(
    () => void run((signal) => listModels(provider, signal), setModels),
    [provider, run],
  );
  useEffect(load, [load]);

  function pick(model: string) {
    onClose();
    onPick(model);
  }

  return (
    <Sheet title={t('assistant.chooseModel')} onClose={onClose}>
      {isBusy && <Skeleton />}
      {!!failure && (
        <>
          <FailureBanner message={aiFailureText(t, failure)} />
          <Button variant="outline" label={t('common.retry')} onPress={load} />
        </>
      )}
      {models?.length === 0 && <Text color="muted">{t('assistant.settings.noModels')}</Text>}
      {!!models?.length && (
        <RowCard role="radiogroup" aria-label={t('assistant.settings.model')}>
          {models.map((model) => (
            <OptionRow
              key={model}
              title={model}
              selected={model === current}
              onPress={() => pick(model)}
            />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
