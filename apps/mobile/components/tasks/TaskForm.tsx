import { taskFields } from '@fourmost/core';
import { fonts } from '@fourmost/theme';
import Calendar from 'lucide-react-native/icons/calendar';
import Forward from 'lucide-react-native/icons/forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { useDates } from '../../hooks/useDates';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { DaySheet } from '../common/DaySheet';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { PriorityFields } from './PriorityFields';

export const taskDraft = taskFields.omit({
  status: true,
  completedAt: true,
  lastReviewedAt: true,
  waitingFor: true,
});
export type TaskDraft = z.output<typeof taskDraft>;

interface TaskFormProps {
  title: string;
  initialValues: TaskDraft;
  /** Resolves with whether it was saved. If not, the draft stays. */
  onSave(draft: TaskDraft): Promise<boolean>;
}

export function TaskForm({ title, initialValues, onSave }: TaskFormProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [isPickingDay, setPickingDay] = useState(false);
  const form = useForm({ schema: taskDraft, initialValues, onSubmit: saveAndLeave });
  const leaveSaved = useDraftGuard(form.dirty);
  const { dueDate } = form.values;

  async function saveAndLeave(draft: TaskDraft): Promise<void> {
    if (await onSave(draft)) leaveSaved();
  }

  return (
    <Screen
      title={title}
      exit="close"
      width="form"
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <TextField
        {...form.text('title')}
        label={t('tasks.fields.title')}
        labelInside
        placeholder={t('tasks.titlePrompt')}
        autoFocus={initialValues.title === ''}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
        style={styles.title}
      />
      <PriorityFields flags={form.values} onChange={form.set} />
      <Section title={t('tasks.details')}>
        <RowCard>
          <ListRow
            icon={Calendar}
            title={t('tasks.fields.dueDate')}
            value={dueDate ? dates.long(dueDate) : t('common.none')}
            onPress={() => setPickingDay(true)}
          />
        </RowCard>
        <TextField
          {...form.text('delegateTo')}
          label={t('tasks.fields.delegateTo')}
          labelInside
          icon={Forward}
        />
        <TextField {...form.text('notes')} label={t('tasks.fields.notes')} labelInside multiline />
      </Section>
      {isPickingDay && (
        <DaySheet
          title={t('tasks.fields.dueDate')}
          value={dueDate}
          onPick={(day) => form.set({ dueDate: day })}
          onClose={() => setPickingDay(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 54, fontFamily: fonts.medium, fontSize: 17 },
});
