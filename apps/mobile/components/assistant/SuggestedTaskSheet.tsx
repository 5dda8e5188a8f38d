import { flagsOf, quadrantOf, taskFields, type Suggestion } from '@fourmost/core';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { DueDateField } from '../tasks/DueDateField';
import { PriorityFields } from '../tasks/PriorityFields';

const schema = taskFields.pick({
  title: true,
  notes: true,
  dueDate: true,
  important: true,
  urgent: true,
});

interface SuggestedTaskSheetProps {
  payload: Suggestion['payload'];
  onSave(change: Suggestion['payload']): void;
  onClose(): void;
}

export function SuggestedTaskSheet({ payload, onSave, onClose }: SuggestedTaskSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: {
      notes: null,
      dueDate: null,
      ...payload,
      ...flagsOf(payload.quadrant ?? 'LATER'),
    },
    onSubmit({ important, urgent, ...fields }) {
      onSave({ ...fields, quadrant: quadrantOf({ important, urgent }) });
      onClose();
    },
  });

  // Closing keeps what was typed too: it is still only a proposal.
  return (
    <Sheet title={t('tasks.edit')} onClose={form.values.title?.trim() ? form.submit : onClose}>
      <TextField {...form.text('title')} label={t('tasks.fields.title')} />
      <PriorityFields flags={form.values} onChange={form.set} />
      <RowCard>
        <DueDateField value={form.values.dueDate} onChange={(dueDate) => form.set({ dueDate })} />
      </RowCard>
      <TextField {...form.text('notes')} label={t('tasks.fields.notes')} labelInside multiline />
      <Button label={t('common.save')} onPress={form.submit} />
    </Sheet>
  );
}
