import KeyRound from '@lucide/icons/icons/key-round';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { AiError } from '../../services/ai/aiClient';
import { PROVIDERS } from '../../services/ai/providers';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FailureBanner } from '../common/FailureBanner';
import { Text } from '../common/Text';
import { aiFailureText } from './aiFailureText';

/** Why a call to a provider failed, and the way out. Draws nothing without a failure. */
export function AiFailure({ failure, onRetry }: { failure: unknown; onRetry?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [answered, setAnswered] = useState<unknown>(null);
  if (!failure) return null;

  const { kind, provider, retryAfterSeconds }: Partial<AiError> =
    failure instanceof AiError ? failure : {};
  const openSettings = () => navigation.navigate('AiSettings', { provider });
  const pickModel = () => navigation.navigate('AiSettings', { provider, pick: 'model' });

  if (kind === 'keyRejected' && provider && answered !== failure) {
    return (
      <ConfirmDialog
        icon={KeyRound}
        color="warning"
        title={aiFailureText(t, failure)}
        message={t('assistant.rejectedMessage', { provider: PROVIDERS[provider].name })}
        confirmLabel={t('assistant.openSettings')}
        onAnswer={(opens) => {
          setAnswered(failure);
          if (opens) openSettings();
        }}
      />
    );
  }

  return (
    <>
      <FailureBanner message={aiFailureText(t, failure)} />
      {kind === 'busy' && !!retryAfterSeconds && (
        <Text variant="caption" color="muted">
          {t('assistant.wait', { count: retryAfterSeconds })}
        </Text>
      )}
      <ButtonRow>
        {kind === 'keyRejected' && (
          <Button variant="outline" label={t('assistant.openSettings')} onPress={openSettings} />
        )}
        {(kind === 'modelGone' || kind === 'badRequest') && (
          <Button variant="outline" label={t('assistant.chooseModel')} onPress={pickModel} />
        )}
        {onRetry && <Button variant="outline" label={t('common.retry')} onPress={onRetry} />}
      </ButtonRow>
    </>
  );
}
