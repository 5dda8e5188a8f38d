import { withoutPhrases, type Phrase } from '@fourmost/core/capture';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { InboxSource } from '../inbox/InboxSource';
import { DetailFields } from './DetailFields';
import { DraftOffer } from './DraftOffer';
import { PriorityFields } from './PriorityFields';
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
  const form = useForm({ schema: taskDraft, initialValues, onSubmit: saveAndLeave });
  const { values, set } = form;
  const { left, dismissLeft, forget } = useKeptDraft(draftName, form);
  const leaveSaved = useDraftGuard(form.dirty, forget);
  const { phrases, dismiss } = useTitlePhrases(values.title, initialValues.title);
  const shown = withPhrases(values, phrases);

  async function saveAndLeave(draft: TaskDraft): Promise<void> {
    if (
      await onSave({
        ...withPhrases(draft, phrases),
        title: withoutPhrases(values.title, phrases),
      })
    )
      leaveSaved();
  }

  /** What is picked by hand overrules what the title says. */
  function pick(fields: Partial<TaskDraft>, overruled?: Phrase['kind']) {
    if (overruled) dismiss(overruled);
    set(fields);
  }

  return (
    <Screen
      title={title}
      exit="close"
      width="form"
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <TitleField
        value={values.title}
        error={form.errors.title}
        onChangeText={(typed) => set({ title: typed })}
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
            set(left.changes);
          }}
          onDiscard={dismissLeft}
        />
      )}
      <InboxSource task={values} />
      <PriorityFields
        flags={{ important: values.important, urgent: values.urgent }}
        onChange={set}
      />
      <DetailFields
        shown={shown}
        pickedDate={values.dueDate}
        errors={form.errors}
        // `set` stays the same from key to key, and so the fields are not drawn again.
        onChange={phrases.length > 0 ? pick : set}
      />
    </Screen>
  );
}
