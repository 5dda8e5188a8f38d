import type { Phrase } from '@fourmost/core/capture';
import { firstOccurrence } from '@fourmost/core/tasks';
import Forward from '@lucide/icons/icons/forward';
import { Platform, StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { ContactField } from '../crm/ContactField';
import { ProjectField } from '../projects/ProjectField';
import { DueDateField } from './DueDateField';
import { RepeatField } from './RepeatField';
import type { TaskDraft } from './taskDraft';

interface DetailFieldsProps {
  /** With what the title's phrases set. */
  shown: TaskDraft;
  /** The date without them. */
  pickedDate: TaskDraft['dueDate'];
  errors: Partial<Record<keyof TaskDraft, string>>;
  /** `overruled` is the kind of phrase that would set the same fields. */
  onChange(fields: Partial<TaskDraft>, overruled?: Phrase['kind']): void;
}

export function DetailFields({ shown, pickedDate, errors, onChange }: DetailFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('tasks.details')}>
      <RowCard>
        <DueDateField value={shown.dueDate} onChange={(dueDate) => onChange({ dueDate }, 'date')} />
        <RepeatField
          value={shown.repeat}
          onChange={(repeat) => {
            const dueDate = pickedDate ?? (repeat && firstOccurrence(repeat, today));
            onChange({ repeat, dueDate }, 'repeat');
          }}
        />
        <ProjectField
          value={shown.projectId}
          onChange={(projectId) => onChange({ projectId }, 'project')}
        />
        <ContactField value={shown.contactId} onChange={(contactId) => onChange({ contactId })} />
      </RowCard>
      <TextField
        label={t('tasks.fields.delegateTo')}
        labelInside
        icon={Forward}
        value={shown.delegateTo ?? ''}
        error={errors.delegateTo}
        onChangeText={(delegateTo) => onChange({ delegateTo })}
      />
      <TextField
        label={t('tasks.fields.notes')}
        labelInside
        multiline
        value={shown.notes ?? ''}
        error={errors.notes}
        onChangeText={(notes) => onChange({ notes })}
        style={styles.notes}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // A phone's field grows with its text by itself.
  notes: { minHeight: 104, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
});
