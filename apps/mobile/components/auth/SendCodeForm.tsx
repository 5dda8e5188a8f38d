import { linkRequest } from '@fourmost/core';
import { useForm } from '../../hooks/useForm';
import { useLocale } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { Text } from '../common/Text';
import { EmailField } from './EmailField';

interface SendCodeFormProps {
  intro: string;
  email: string;
  isEmailFixed?: boolean;
  onSent(email: string): void;
}

export function SendCodeForm({ intro, email, isEmailFixed, onSent }: SendCodeFormProps) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const locale = useLocale();
  const form = useForm({
    schema: linkRequest,
    initialValues: { email },
    async onSubmit(request) {
      await auth.sendCode({ ...request, locale });
      onSent(request.email);
    },
  });

  return (
    <Card>
      <Text color="muted">{intro}</Text>
      {!isEmailFixed && (
        <EmailField
          {...form.text('email')}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      )}
      <FailureBanner message={form.failure} />
      <Button label={t('auth.code.send')} busy={form.isSubmitting} onPress={form.submit} />
    </Card>
  );
}
