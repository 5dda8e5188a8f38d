import { dayOf, daysBetween, type Task } from '@fourmost/core';
import type { Outcome } from '@fourmost/core/review';
import { space } from '@fourmost/theme';
import CircleSlash from '@lucide/icons/icons/circle-slash';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import { Verdict } from '../assistant/Verdict';
import { RowCard } from '../common/Card';
import { ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { useTaskFacts } from '../tasks/useTaskFacts';
import { ACTION_ICONS } from './actionIcons';
import { ReviewActions } from './ReviewActions';
import { ReviewNote } from './ReviewNote';
import type { Note } from './useReviewNotes';

interface ReviewCardProps {
  /** As it was when the review began. */
  planned: Task;
  note: Note | null;
  outcome: Outcome | undefined;
  /** Null after an Undo. */
  onOutcome(outcome: Outcome | null): void;
}

export function ReviewCard({ planned, note, outcome, onOutcome }: ReviewCardProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const save = useSave();
  const live = useRecord('task', planned.id);
  const task = live ?? planned;
  const facts = useTaskFacts(task, true);
  const isHandled = !!outcome || live?.status !== 'OPEN';

  function verdictOn({ action, undo }: Outcome) {
    const day = task.dueDate ? dates.long(task.dueDate) : t('common.dates.none');
    const words = [
      t(`review.outcomes.${action}`),
      action === 'MOVE' && t(`common.quadrants.${task.quadrant}`),
      action === 'RESCHEDULE' && day,
    ];
    return (
      <Verdict
        icon={ACTION_ICONS[action]}
        color="success"
        text={words.filter(Boolean).join(' · ')}
        about={task.title}
        onUndo={() => save(undo, { onSaved: () => onOutcome(null) })}
      />
    );
  }

  return (
    <RowCard role="article" aria-label={task.title}>
      <View style={styles.body}>
        <View>
          <Text heading={2} variant="cardTitle">
            {task.title}
          </Text>
          <ChipRow>
            <Text variant="caption" color="muted">
              {t('review.age', { count: daysBetween(dayOf(task.createdAt), dates.today) })}
            </Text>
            {facts.map(({ icon, text, color = 'muted' }, index) => (
              <View key={index} style={styles.fact}>
                <Icon icon={icon} size={12} color={color} />
                <Text variant="caption" color={color} numberOfLines={1} style={styles.shrinks}>
                  {text}
                </Text>
              </View>
            ))}
          </ChipRow>
        </View>
        {note && <ReviewNote note={note} isHandled={isHandled} onDone={onOutcome} />}
      </View>
      {isHandled ? (
        <View style={styles.verdict}>
          {outcome ? (
            verdictOn(outcome)
          ) : (
            <Verdict icon={CircleSlash} color="muted" text={t('common.errors.TASK_NOT_OPEN')} />
          )}
        </View>
      ) : (
        <ReviewActions task={task} onDone={onOutcome} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md + 2, paddingVertical: space.md },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
  verdict: {
    // That of the action bar, whose place it takes.
    minHeight: 54,
    justifyContent: 'center',
    paddingLeft: space.md + 2,
    paddingRight: space.xs,
  },
});
