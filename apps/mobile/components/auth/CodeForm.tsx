import { CODE_MINUTES, verifyRequest, type VerifyRequest } from '@fourmost/core';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useLocale } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { SecretField } from '../common/SecretField';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  email: string;
  /** From the mail's link. Nothing is spent until the user taps, because mail scanners open links. */
  code?: string;
  asksPassword: boolean;
  submitLabel: string;
  onVerify(request: VerifyRequest): Promise<unknown>;
}

/** Proves an address with the mailed code, and sets a password with it if one is wanted. */
export function CodeForm({ email, code = '', asksPassword, submitLabel, onVerify }: CodeFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [hasPassword, setHasPassword] = useState(asksPassword);
  const form = useForm({
    schema: hasPassword ? verifyRequest : verifyRequest.omit({ password: true }),
    initialValues: { email, code, password: '' },
    onSubmit: (request) => onVerify({ ...request, locale }),
    fieldErrors: { WRONG_CODE: { code: t('common.errors.WRONG_CODE') } },
  });

  return (
    <Card>
      <Text color="muted">
        {t(code ? 'auth.code.fromLink' : 'auth.code.sent', { email, minutes: CODE_MINUTES })}
      </Text>
      <TextField
        {...form.text('code')}
        label={t('auth.code.label')}
        autoFocus={!code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {hasPassword && (
        <SecretField
          {...form.text('password')}
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      )}
      <FailureBanner message={form.failure} />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
      {!hasPassword && (
        <Button
          variant="text"
          label={t('auth.code.alsoPassword')}
          onPress={() => setHasPassword(true)}
        />
      )}
      <ResendButton email={email} />
    </Card>
  );
}
