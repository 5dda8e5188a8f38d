import { loginRequest } from '@fourmost/core';
import Mail from '@lucide/icons/icons/mail';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { CodePurpose } from '../../navigation/routes/account.routes';
import { signInWithPassword } from '../../store/account';
import { emailTyped } from '../../store/slices/sessionSlice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { SecretField } from '../common/SecretField';
import { EmailField } from './EmailField';

export function PasswordForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.session.expiredEmail ?? '');
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    schema: loginRequest,
    initialValues: { email, password: '' },
    onSubmit: (request) => dispatch(signInWithPassword(request)),
    fieldErrors: { UNAUTHENTICATED: { password: t('auth.wrongPassword') } },
  });

  function requestCode(purpose: CodePurpose) {
    dispatch(emailTyped(form.values.email));
    navigation.navigate('RequestCode', { purpose });
  }

  return (
    <>
      <Card>
        <EmailField
          {...form.text('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <SecretField
          {...form.text('password')}
          ref={passwordInput}
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FailureBanner message={form.failure} />
        <Button label={t('auth.signIn')} busy={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="outline"
          icon={Mail}
          label={t('auth.link.button')}
          onPress={() => requestCode('link')}
        />
        <Button variant="text" label={t('auth.reset.title')} onPress={() => requestCode('reset')} />
      </Card>
      <Button
        variant="outline"
        label={t('auth.create.title')}
        onPress={() => requestCode('create')}
      />
    </>
  );
}
