import type { Save, Suggestion } from '@fourmost/core';
import { isUndecided, rejecting } from '@fourmost/core/assistant';
import { size, space } from '@fourmost/theme';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleX from '@lucide/icons/icons/circle-x';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { EditSuggestion } from './EditSuggestion';
import { SuggestedChange, SuggestionFailure } from './SuggestedChange';
import { Verdict } from './Verdict';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** Of an approval made on this screen. */
  undo: Save | undefined;
  onApprove(): void;
}

export function SuggestionCard({ suggestion, undo, onApprove }: SuggestionCardProps) {
  const { t } = useTranslation();
  const save = useSave();
  const { action, origin, state, taskId, payload } = suggestion;
  const title = useRecord('task', taskId)?.title ?? payload.title;
  const actionName = t(`assistant.actions.${action}`);
  const isOpen = isUndecided(suggestion);
  const isSpoken = origin === 'VOICE';

  return (
    <Card role="group" aria-label={`${actionName}: ${title}`} style={styles.card}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text variant="section" color="muted">
            {actionName}
          </Text>
          <Text variant="cardTitle">{title}</Text>
        </View>
        {isOpen && <EditSuggestion suggestion={suggestion} />}
      </View>
      {!!payload.notes && <Text>{payload.notes}</Text>}
      <SuggestedChange suggestion={suggestion} />
      {!isSpoken && !!payload.reason && (
        <Text variant="caption" color="muted">
          {payload.reason}
        </Text>
      )}
      <SuggestionFailure suggestion={suggestion} />
      {isOpen && (
        <ButtonRow>
          <Button
            variant="outline"
            label={t(isSpoken ? 'common.cancel' : 'assistant.reject')}
            about={title}
            onPress={() => save(rejecting([suggestion]))}
          />
          <Button
            label={t(state === 'FAILED' ? 'common.retry' : 'assistant.approve')}
            about={title}
            onPress={onApprove}
          />
        </ButtonRow>
      )}
      {state === 'APPROVED' && (
        <Verdict
          icon={CircleCheck}
          color="success"
          text={t('assistant.approved')}
          about={title}
          onUndo={undo && (() => save(undo))}
        />
      )}
      {state === 'REJECTED' && (
        <Verdict
          icon={CircleX}
          color="muted"
          text={t(isSpoken ? 'voice.cancelled' : 'assistant.rejected')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md + 2 },
  head: { minHeight: size.touch, flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
});
