import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/auth/CodeForm';
import { SendCodeForm } from '../../components/auth/SendCodeForm';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { signInWithCode } from '../../store/account';

export default function RequestCodeScreen({ route }: ScreenProps<'RequestCode'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { purpose } = route.params;
  const typedEmail = useAppSelector((state) => state.session.typedEmail);
  const [sentTo, setSentTo] = useState<string>();

  return (
    <Screen title={t(`auth.${purpose}.title`)} width="form">
      {sentTo ? (
        <CodeForm
          email={sentTo}
          asksPassword={purpose !== 'link'}
          submitLabel={t(`auth.${purpose}.submit`)}
          onVerify={(request) => dispatch(signInWithCode(request))}
        />
      ) : (
        <SendCodeForm email={typedEmail} intro={t(`auth.${purpose}.intro`)} onSent={setSentTo} />
      )}
    </Screen>
  );
}
