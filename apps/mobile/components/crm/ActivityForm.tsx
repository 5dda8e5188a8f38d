import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { DateTimeInput } from '../common/DateTimeInput';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import {
  activityDraft,
  draftOf,
  loggedFrom,
  type FollowUpDraft,
  type Logged,
} from './activityDraft';
import { ACTIVITY_ICONS } from './activityIcons';
import { FollowUpFields } from './FollowUpFields';

interface ActivityFormProps {
  title: string;
  contactName: string;
  /** Must not change while the form is open. */
  initial: Logged;
  offersFollowUp?: boolean;
  /** Resolves with whether it was saved. If not, the draft stays. */
  onSave(logged: Logged, followUp: FollowUpDraft | null): Promise<boolean>;
}

export function ActivityForm({
  title,
  contactName,
  initial,
  offersFollowUp,
  onSave,
}: ActivityFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema: activityDraft,
    initialValues: draftOf(initial),
    async onSubmit(draft): Promise<void> {
      if (await onSave(loggedFrom(draft, initial), draft.followUp)) leaveSaved();
    },
  });
  const leaveSaved = useDraftGuard(form.dirty);
  const { values } = form;
  const errors: Partial<Record<string, string>> = form.errors;

  return (
    <Screen
      title={title}
      exit="close"
      width="form"
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <Section title={contactName}>
        <ChipRow>
          {activityDraft.shape.kind.options.map((kind) => (
            <Chip
              key={kind}
              icon={ACTIVITY_ICONS[kind]}
              label={t(`crm.kinds.${kind}`)}
              selected={kind === values.kind}
              onPress={() => form.set({ kind })}
            />
          ))}
        </ChipRow>
      </Section>
      <TextField
        {...form.text('summary')}
        label={t('crm.activity.summary')}
        placeholder={t('crm.activity.prompt')}
        autoFocus={initial.summary === ''}
        multiline
      />
      <ButtonRow>
        <DateTimeInput
          mode="date"
          label={t('crm.activity.day')}
          value={values.day}
          error={errors.day}
          onChange={(day) => form.set({ day })}
        />
        <DateTimeInput
          mode="time"
          label={t('crm.activity.time')}
          value={values.time}
          error={errors.time}
          onChange={(time) => form.set({ time })}
        />
      </ButtonRow>
      {offersFollowUp && (
        <FollowUpFields
          contactName={contactName}
          value={values.followUp}
          titleError={errors['followUp.title']}
          onChange={(followUp) => form.set({ followUp })}
        />
      )}
    </Screen>
  );
}
