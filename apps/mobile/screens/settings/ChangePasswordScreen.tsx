import type { VerifyRequest } from '@fourmost/core';
import { useState } from 'react';
import { CodeForm } from '../../components/auth/CodeForm';
import { SendCodeForm } from '../../components/auth/SendCodeForm';
import { Screen } from '../../components/common/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useUser } from '../../hooks/useRecords';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { changePassword } from '../../store/account';

export default function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notify } = useFeedback();
  const { email } = useUser();
  const [isSent, setSent] = useState(false);

  async function change(request: VerifyRequest) {
    await dispatch(changePassword(request));
    notify({ message: t('settings.password.changed') });
    navigation.goBack();
  }

  return (
    <Screen title={t('settings.password.title')} width="form">
      {isSent ? (
        <CodeForm
          email={email}
          asksPassword
          submitLabel={t('settings.password.title')}
          onVerify={change}
        />
      ) : (
        <SendCodeForm
          email={email}
          isEmailFixed
          intro={t('settings.password.intro', { email })}
          onSent={() => setSent(true)}
        />
      )}
    </Screen>
  );
}
