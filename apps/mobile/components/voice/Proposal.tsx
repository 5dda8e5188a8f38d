import { field } from '@fourmost/core';
import { isUndecided, MESSAGE_MAX } from '@fourmost/core/assistant';
import Info from '@lucide/icons/icons/info';
import Mic from '@lucide/icons/icons/mic';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { AiFailure } from '../assistant/AiFailure';
import { AssistantSays } from '../assistant/AssistantSays';
import { FollowUpButton } from '../assistant/FollowUpButton';
import { OutOfReach } from '../assistant/OutOfReach';
import { SuggestionList } from '../assistant/SuggestionList';
import { WhatWasSent } from '../assistant/WhatWasSent';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import type { VoiceCapture } from './useVoiceCapture';

const schema = z.object({ words: field.longText(MESSAGE_MAX).trim().min(1, 'required') });

/** The words, heard or typed, and the actions that are proposed from them. */
export function Proposal({ capture, canRecord }: { capture: VoiceCapture; canRecord: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReach = useAppSelector(selectCanReachAi);
  const { words, answer, suggestions, isBusy } = capture;
  const form = useForm({
    schema,
    initialValues: { words },
    onSubmit: (cleaned) => capture.propose(cleaned.words),
  });
  const typed = form.values.words.trim();
  const isAnswered = !!answer && typed === words;
  const remark = answer?.reply || (answer && suggestions.length === 0 && t('voice.nothingToDo'));
  useDraftGuard(typed !== '' && !isAnswered);

  const buttons = isBusy ? (
    <FollowUpButton variant="outline" label={t('common.cancel')} onPress={capture.cancel} />
  ) : (
    <ButtonRow>
      {canReach && canRecord && (
        <Button
          variant="outline"
          icon={Mic}
          label={t(words ? 'voice.again' : 'voice.speakInstead')}
          onPress={capture.startOver}
        />
      )}
      {canReach && !isAnswered && <Button label={t('voice.propose')} onPress={form.submit} />}
      {isAnswered && !suggestions.some(isUndecided) && (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('voice.title')} width="form" footer={buttons}>
      {!canRecord && <Banner icon={Info} message={t('voice.noSpeech')} />}
      <TextField
        {...form.text('words')}
        label={t(form.initialValues.words ? 'voice.transcript' : 'voice.typed')}
        placeholder={t('voice.example')}
        multiline
        autoFocus={words === ''}
        readOnly={isBusy}
      />
      {isBusy && <AssistantSays isBusy text={t('assistant.thinking')} />}
      {!!remark && <AssistantSays text={remark} />}
      <SuggestionList suggestions={suggestions} />
      {canReach ? <AiFailure failure={capture.failure} /> : <OutOfReach />}
      <WhatWasSent />
    </Screen>
  );
}
