import { useState } from 'react';
import { CodeForm } from '../../components/auth/CodeForm';
import { SendCodeForm } from '../../components/auth/SendCodeForm';
import { Button, ButtonRow } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { signInWithCode } from '../../store/account';

export default function RequestCodeScreen({ route, navigation }: ScreenProps<'RequestCode'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { purpose } = route.params;
  const typedEmail = useAppSelector((state) => state.session.typedEmail);
  const [{ email, isSent }, setRequest] = useState({ email: typedEmail, isSent: false });

  return (
    <Screen title={t(`auth.${purpose}.title`)} width="form">
      {isSent ? (
        <>
          <CodeForm
            email={email}
            asksPassword={purpose !== 'link'}
            submitLabel={t(`auth.${purpose}.submit`)}
            onVerify={(request) => dispatch(signInWithCode(request))}
          />
          <Button
            variant="text"
            label={t('auth.code.otherAddress')}
            onPress={() => setRequest({ email, isSent: false })}
          />
        </>
      ) : (
        <SendCodeForm
          email={email}
          intro={t(`auth.${purpose}.intro`)}
          onSent={(sentTo) => setRequest({ email: sentTo, isSent: true })}
        />
      )}
      {purpose === 'create' && !isSent && (
        <ButtonRow>
          <Button
            variant="text"
            label={t('about.terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            variant="text"
            label={t('about.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ButtonRow>
      )}
    </Screen>
  );
}
