import { withoutPhrases, type Phrase } from '@fourmost/core/capture';
import { firstOccurrence } from '@fourmost/core/tasks';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { ContactField } from '../crm/ContactField';
import { InboxSource } from '../inbox/InboxSource';
import { ProjectField } from '../projects/ProjectField';
import { DraftOffer } from './DraftOffer';
import { DueDateField } from './DueDateField';
import { PriorityFields } from './PriorityFields';
import { RepeatField } from './RepeatField';
import { taskDraft, type TaskDraft } from './taskDraft';
import { TitleField } from './TitleField';
import { useKeptDraft } from './useKeptDraft';
import { useTitlePhrases } from './useTitlePhrases';

/** A repeat's own first day counts only for a task that has no date. */
const withPhrases = (draft: TaskDraft, phrases: Phrase[]) =>
  phrases.reduce<TaskDraft>(
    (all, { kind, fields }) => ({
      ...all,
      ...fields,
      ...(kind === 'repeat' && all.dueDate && { dueDate: all.dueDate }),
    }),
    draft,
  );

interface TaskFormProps {
  title: string;
  /** A draft that was cut short is offered to the next form of the same name. */
  draftName: string;
  initialValues: TaskDraft;
  /** Resolves with whether it was saved. If not, the draft stays. */
  onSave(draft: TaskDraft): Promise<boolean>;
}

export function TaskForm({ title, draftName, initialValues, onSave }: TaskFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({ schema: taskDraft, initialValues, onSubmit: saveAndLeave });
  const { left, dismissLeft, forget } = useKeptDraft(draftName, form);
  const leaveSaved = useDraftGuard(form.dirty, forget);
  const { phrases, dismiss } = useTitlePhrases(form.values.title, initialValues.title);
  const shown = withPhrases(form.values, phrases);

  async function saveAndLeave(draft: TaskDraft): Promise<void> {
    if (
      await onSave({
        ...withPhrases(draft, phrases),
        title: withoutPhrases(form.values.title, phrases),
      })
    )
      leaveSaved();
  }

  /** What is picked by hand overrules what the title says. */
  function pick(kind: Phrase['kind'], fields: Partial<TaskDraft>) {
    dismiss(kind);
    form.set(fields);
  }

  return (
    <Screen
      title={title}
      exit="close"
      width="form"
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <TitleField
        {...form.text('title')}
        phrases={phrases}
        onDismiss={dismiss}
        autoFocus={initialValues.title === ''}
        onSubmitEditing={form.submit}
      />
      {left && (
        <DraftOffer
          title={left.title}
          onRestore={() => {
            dismissLeft();
            form.set(left.changes);
          }}
          onDiscard={dismissLeft}
        />
      )}
      <InboxSource task={form.values} />
      <PriorityFields flags={form.values} onChange={form.set} />
      <Section title={t('tasks.details')}>
        <RowCard>
          <DueDateField value={shown.dueDate} onChange={(dueDate) => pick('date', { dueDate })} />
          <RepeatField
            value={shown.repeat}
            onChange={(repeat) =>
              pick('repeat', {
                repeat,
                dueDate: form.values.dueDate ?? (repeat && firstOccurrence(repeat, today)),
              })
            }
          />
          <ProjectField
            value={shown.projectId}
            onChange={(projectId) => pick('project', { projectId })}
          />
          <ContactField value={shown.contactId} onChange={(contactId) => form.set({ contactId })} />
        </RowCard>
        <TextField
          {...form.text('delegateTo')}
          label={t('tasks.fields.delegateTo')}
          labelInside
          icon={Forward}
        />
        <TextField
          {...form.text('notes')}
          label={t('tasks.fields.notes')}
          labelInside
          multiline
          style={styles.notes}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A phone's field grows with its text by itself.
  notes: { minHeight: 104, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
});
