import Eraser from '@lucide/icons/icons/eraser';
import Sparkles from '@lucide/icons/icons/sparkles';
import { AiFailure } from '../../components/assistant/AiFailure';
import { Composer } from '../../components/assistant/Composer';
import { Conversation } from '../../components/assistant/Conversation';
import { NoKey } from '../../components/assistant/NoKey';
import { OutOfReach } from '../../components/assistant/OutOfReach';
import { Starters } from '../../components/assistant/Starters';
import { useAiSetup } from '../../components/assistant/useAiSetup';
import { useChat } from '../../components/assistant/useChat';
import { useWaitingSuggestions } from '../../components/assistant/useSuggestions';
import { WhatWasSent } from '../../components/assistant/WhatWasSent';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCanReachAi } from '../../store/slices/assistantSlice';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const setup = useAiSetup();
  const canReach = useAppSelector(selectCanReachAi);
  const waiting = useWaitingSuggestions();
  const { entries, pending, failure, send, retry, cancel, clear } = useChat();

  if (!setup || !entries) {
    return (
      <Screen title={t('assistant.title')}>
        <Skeleton />
      </Screen>
    );
  }

  const hasKey = setup.provider !== null;
  const canAsk = hasKey && canReach;
  const isBlank = entries.length === 0 && waiting.length === 0 && !pending;

  async function askToClear() {
    const isSure = await confirm({
      icon: Eraser,
      color: 'danger',
      title: t('assistant.chat.clearTitle'),
      message: t('assistant.chat.clearMessage'),
      confirmLabel: t('common.clear'),
    });
    if (isSure) clear();
  }

  const footer = canReach ? (
    <>
      {!isBlank && !hasKey && <NoKey />}
      <Composer isBusy={!!pending} disabled={!hasKey} onSend={send} onCancel={cancel} />
    </>
  ) : (
    !isBlank && <OutOfReach />
  );

  return (
    <Screen
      title={t('assistant.title')}
      scrolls={false}
      footer={footer}
      actions={
        entries.length > 0 && (
          <IconButton icon={Eraser} label={t('assistant.chat.clear')} onPress={askToClear} />
        )
      }
    >
      <Conversation
        entries={entries}
        waiting={waiting}
        pending={pending}
        failure={canAsk && !!failure && <AiFailure failure={failure} onRetry={retry} />}
        foot={
          <>
            {!isBlank && canAsk && !pending && <Starters isCompact onAsk={send} />}
            <WhatWasSent />
          </>
        }
      >
        {isBlank && !canReach && <OutOfReach fillsScreen />}
        {isBlank && canReach && !hasKey && <NoKey fillsScreen />}
        {isBlank && canAsk && (
          <>
            <EmptyState
              icon={Sparkles}
              title={t('assistant.chat.emptyTitle')}
              message={t('assistant.chat.emptyMessage')}
            />
            <Starters onAsk={send} />
          </>
        )}
      </Conversation>
    </Screen>
  );
}
