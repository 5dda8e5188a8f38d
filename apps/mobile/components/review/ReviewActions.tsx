import type { Save, Task } from '@fourmost/core';
import { REVIEW_ACTIONS, reviewing, type Outcome, type ReviewAction } from '@fourmost/core/review';
import { archiving, completing, editingTask, moving } from '@fourmost/core/tasks';
import { size, space } from '@fourmost/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectStepsOf } from '../../store/selectors/records';
import { DaySheet } from '../common/DaySheet';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MoveSheet } from '../tasks/MoveSheet';
import { ACTION_ICONS } from './actionIcons';

/** Under this width, in normal-sized text, five German verbs need two rows. */
const ONE_ROW_WIDTH = 360;
export const ACTIONS_HEIGHT = 56;

const reviewedNow = (task: Task, change: Save) => reviewing(task.id, change, Date.now());

export function ReviewActions({ task, onDone }: { task: Task; onDone(outcome: Outcome): void }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const steps = useAppSelector((state) => selectStepsOf(state, task.id));
  const [picking, setPicking] = useState<ReviewAction | null>(null);

  function apply(action: ReviewAction, change: Save) {
    haptics.select();
    void save(reviewedNow(task, change), { onSaved: (undo) => onDone({ action, undo }) });
  }

  const handlers: Record<ReviewAction, () => void> = {
    KEEP: () => apply('KEEP', editingTask(task, {})),
    RESCHEDULE: () => setPicking('RESCHEDULE'),
    MOVE: () => setPicking('MOVE'),
    COMPLETE: () => apply('COMPLETE', completing(task, steps, today)),
    ARCHIVE: () => apply('ARCHIVE', archiving(task)),
  };

  return (
    <View style={styles.actions}>
      {REVIEW_ACTIONS.map((action) => (
        <Touchable
          key={action}
          label={`${t(`review.actions.${action}`)}, ${task.title}`}
          onPress={handlers[action]}
          style={[styles.action, width / fontScale < ONE_ROW_WIDTH && styles.third]}
        >
          <Icon icon={ACTION_ICONS[action]} size={18} color="primary" />
          <Text variant="tab">{t(`review.actions.${action}`)}</Text>
        </Touchable>
      ))}
      {picking === 'RESCHEDULE' && (
        <DaySheet
          title={t('review.actions.RESCHEDULE')}
          value={task.dueDate}
          onPick={(dueDate) => apply('RESCHEDULE', editingTask(task, { dueDate }))}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'MOVE' && (
        <MoveSheet
          current={task.quadrant}
          onPick={(quadrant) => apply('MOVE', moving(task, quadrant))}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: ACTIONS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs - 1,
  },
  third: { minWidth: '30%' },
});
