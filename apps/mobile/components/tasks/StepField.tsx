import { stepFields } from '@fourmost/core';
import Check from '@lucide/icons/icons/check';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

interface StepFieldProps extends Pick<TextFieldProps, 'label' | 'icon' | 'autoFocus'> {
  title?: string;
  onSubmit(title: string): void;
  /** The field was left with nothing changed. */
  onAbandon?(): void;
}

const schema = stepFields.pick({ title: true });

/** Keeps the focus after Enter, so that a list is typed in one go. */
export function StepField({ title = '', onSubmit, onAbandon, ...field }: StepFieldProps) {
  const { t } = useTranslation();
  const form = useForm({ schema, initialValues: { title }, onSubmit: submit });
  useDraftGuard(form.dirty);

  function submit(cleaned: { title: string }) {
    onSubmit(cleaned.title);
    form.set({ title });
  }

  return (
    <TextField
      {...field}
      {...form.text('title')}
      labelInside
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={form.submit}
      onBlur={() => form.dirty || onAbandon?.()}
      trailing={
        form.dirty && <IconButton icon={Check} label={t('common.save')} onPress={form.submit} />
      }
    />
  );
}
