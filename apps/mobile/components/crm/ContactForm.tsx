import { contactFields, type FieldsOf } from '@fourmost/core';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';

const FIELDS = [
  { name: 'name', autoCapitalize: 'words' },
  { name: 'company', autoCapitalize: 'words' },
  { name: 'email', autoCapitalize: 'none', inputMode: 'email' },
  { name: 'phone', inputMode: 'tel' },
] as const;

interface ContactFormProps {
  title: string;
  initialValues: FieldsOf<'contact'>;
  /** Resolves with whether it was saved. If not, the draft stays. */
  onSave(draft: FieldsOf<'contact'>): Promise<boolean>;
  /** Where a save leads. Back, by default. */
  onSaved?(): void;
}

export function ContactForm({ title, initialValues, onSave, onSaved }: ContactFormProps) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const form = useForm({
    schema: contactFields,
    initialValues,
    async onSubmit(draft): Promise<void> {
      if (await onSave(draft)) leaveSaved(onSaved);
    },
  });
  const leaveSaved = useDraftGuard(form.dirty);

  function goOnFrom(index: number) {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else form.submit();
  }

  return (
    <Screen
      title={title}
      exit="close"
      width="form"
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      {FIELDS.map(({ name, ...keyboard }, index) => (
        <TextField
          key={name}
          ref={(input) => void (inputs.current[index] = input)}
          {...form.text(name)}
          {...keyboard}
          label={t(`crm.fields.${name}`)}
          autoFocus={name === 'name' && initialValues.name === ''}
          // These are someone else's details, so the user's own must not be offered.
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint={index < FIELDS.length - 1 ? 'next' : 'done'}
          blurOnSubmit={false}
          onSubmitEditing={() => goOnFrom(index)}
        />
      ))}
    </Screen>
  );
}
