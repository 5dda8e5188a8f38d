import Keyboard from '@lucide/icons/icons/keyboard';
import { NoKey } from '../../components/assistant/NoKey';
import { useAiSetup } from '../../components/assistant/useAiSetup';
import { Button } from '../../components/common/Button';
import { FailureBanner } from '../../components/common/FailureBanner';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ProGate } from '../../components/pro/ProGate';
import { MicrophoneDenied } from '../../components/voice/MicrophoneDenied';
import { Proposal } from '../../components/voice/Proposal';
import { RecordPanel } from '../../components/voice/RecordPanel';
import { Upload } from '../../components/voice/Upload';
import { useMicrophone } from '../../components/voice/useMicrophone';
import { useVoiceCapture } from '../../components/voice/useVoiceCapture';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { transcriberOf } from '../../store/assistant/keys';
import { selectCanReachAi } from '../../store/slices/assistantSlice';

function Voice() {
  const { t } = useTranslation();
  const setup = useAiSetup();
  const canReach = useAppSelector(selectCanReachAi);
  const hasKey = !!setup?.provider;
  const transcriber = setup && transcriberOf(setup);
  const isTextOnly = hasKey && !transcriber;
  const { access, askAgain } = useMicrophone(!!setup && !isTextOnly);
  const capture = useVoiceCapture(transcriber);

  if (transcriber && capture.stage === 'recorded') return <Upload capture={capture} />;
  if (isTextOnly || (hasKey && capture.stage === 'written')) {
    return <Proposal capture={capture} canRecord={!isTextOnly} />;
  }

  function content() {
    if (access === 'denied') return <MicrophoneDenied onRetry={askAgain} />;
    if (setup && !hasKey) return <NoKey fillsScreen />;
    return access ? (
      <RecordPanel microphone={access} onRecorded={capture.send} onInterrupted={capture.keep} />
    ) : (
      <Skeleton />
    );
  }

  const typeInstead = canReach && (
    <Button
      variant="text"
      icon={Keyboard}
      label={t('voice.typeInstead')}
      onPress={capture.typeInstead}
    />
  );

  return (
    <Screen
      title={t('voice.title')}
      width="form"
      footer={hasKey ? typeInstead : access === 'denied' && <NoKey />}
    >
      <FailureBanner message={capture.wasSilent ? t('voice.silent') : null} />
      {content()}
    </Screen>
  );
}

export function VoiceScreen() {
  const { t } = useTranslation();
  return (
    <ProGate feature="voice" title={t('voice.title')} needsActive>
      <Voice />
    </ProGate>
  );
}
