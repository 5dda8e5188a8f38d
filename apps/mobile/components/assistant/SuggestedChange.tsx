import { ERRORS, type Day, type ErrorCode, type Suggestion } from '@fourmost/core';
import Archive from '@lucide/icons/icons/archive';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import Calendar from '@lucide/icons/icons/calendar';
import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import { Chip, ChipRow } from '../common/Chip';
import { FailureBanner } from '../common/FailureBanner';
import { Icon } from '../common/Icon';
import { QuadrantChip } from '../common/QuadrantChip';
import { Text } from '../common/Text';

/** Before and after. */
export function SuggestedChange({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { action, state, taskId, payload } = suggestion;
  const { quadrant = 'LATER', dueDate } = payload;
  // Until it is decided, "before" is the task as it is now.
  const before = useRecord('task', state === 'PROPOSED' ? taskId : null) ?? payload.before;
  const dayText = (day?: Day | null) => (day ? dates.long(day) : t('common.dates.none'));
  const change = (to: ReactNode, from = before && <QuadrantChip quadrant={before.quadrant} />) => (
    <ChipRow>
      {from}
      <Icon icon={ArrowRight} size={16} color="text" />
      {to}
    </ChipRow>
  );

  switch (action) {
    case 'CREATE':
      return (
        <ChipRow>
          <QuadrantChip quadrant={quadrant} />
          {!!dueDate && <Chip icon={Calendar} color="muted" label={dayText(dueDate)} />}
        </ChipRow>
      );
    case 'MOVE':
      return change(<QuadrantChip quadrant={quadrant} />);
    case 'RESCHEDULE':
      return change(
        <Text>{dayText(dueDate)}</Text>,
        <Text color="muted" style={styles.struck}>
          {dayText(before?.dueDate)}
        </Text>,
      );
    case 'COMPLETE':
      return change(<Chip icon={Check} color="success" label={t('tasks.status.DONE')} />);
    case 'ARCHIVE':
      return change(<Chip icon={Archive} color="muted" label={t('tasks.status.ARCHIVED')} />);
  }
}

const isErrorCode = (code: string): code is ErrorCode => code in ERRORS;

/** Why a FAILED suggestion could not be applied. */
export function SuggestionFailure({ suggestion: { state, failure } }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  if (state !== 'FAILED') return null;
  const code = failure && isErrorCode(failure.code) ? failure.code : 'INTERNAL';
  const reason = errorText(t, { code, details: { full: failure?.full } });
  return <FailureBanner message={t('assistant.failed', { reason })} />;
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
