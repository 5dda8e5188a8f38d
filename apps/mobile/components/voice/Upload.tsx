import AudioLines from '@lucide/icons/icons/audio-lines';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { AiFailure } from '../assistant/AiFailure';
import { OutOfReach } from '../assistant/OutOfReach';
import { Button, ButtonRow } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import type { VoiceCapture } from './useVoiceCapture';

/** A recording on its way to be transcribed, or waiting to be sent again. */
export function Upload({
  capture: { isBusy, failure, retry, startOver },
}: {
  capture: VoiceCapture;
}) {
  const { t } = useTranslation();
  const canReach = useAppSelector(selectCanReachAi);
  const state = isBusy ? 'sending' : 'kept';
  return (
    <Screen
      title={t('voice.title')}
      width="form"
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t(isBusy ? 'common.cancel' : 'common.discard')}
            onPress={startOver}
          />
          {canReach && !isBusy && (
            <Button label={t(failure ? 'common.retry' : 'assistant.chat.send')} onPress={retry} />
          )}
        </ButtonRow>
      }
    >
      <EmptyState
        icon={AudioLines}
        title={t(`voice.${state}.title`)}
        message={t(`voice.${state}.message`)}
      />
      {canReach ? <AiFailure failure={failure} /> : <OutOfReach />}
    </Screen>
  );
}
