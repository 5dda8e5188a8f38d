import { space } from '@fourmost/theme';
import Clock from '@lucide/icons/icons/clock';
import Languages from '@lucide/icons/icons/languages';
import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BrandHeading } from '../../components/about/BrandHeading';
import { CodeForm } from '../../components/auth/CodeForm';
import { OfferedLogins } from '../../components/auth/OfferedLogins';
import { PasswordForm } from '../../components/auth/PasswordForm';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { View } from '../../components/common/View';
import { MatrixArt } from '../../components/onboarding/MatrixArt';
import { LanguageSheet } from '../../components/settings/LanguageSheet';
import { useLocale } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { signInWithCode } from '../../store/account';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

/** The mail's link holds these in its fragment, which no server or log ever sees. */
function mailedCodeIn(url: string | null) {
  const fragment = new URLSearchParams(url?.split('#')[1]);
  const [email, code] = [fragment.get('email'), fragment.get('code')];
  return email && code ? { email, code } : null;
}

export default function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { isWide } = useLayout();
  const hasExpired = useAppSelector((state) => state.session.expiredEmail !== null);
  const url = useLinkingURL();
  const [declinedUrl, declineUrl] = useState<string | null>(null);
  const [isPickingLanguage, setPickingLanguage] = useState(false);
  const mailed = url !== declinedUrl && mailedCodeIn(url);

  return (
    <Screen width="full">
      <View style={[styles.page, isWide && styles.sideBySide]}>
        <View style={styles.column}>
          <BrandHeading level={1} />
          {isWide && <MatrixArt />}
        </View>
        <View style={styles.column}>
          {hasExpired && <Banner icon={Clock} color="warning" message={t('auth.expired')} />}
          {mailed ? (
            <>
              <CodeForm
                key={url}
                {...mailed}
                asksPassword={false}
                submitLabel={t('auth.signIn')}
                onVerify={(request) => dispatch(signInWithCode(request))}
              />
              <Button
                variant="text"
                label={t('auth.usePassword')}
                onPress={() => declineUrl(url)}
              />
            </>
          ) : (
            <PasswordForm />
          )}
          <OfferedLogins />
          <Button
            variant="text"
            icon={Languages}
            label={LANGUAGE_NAMES[locale]}
            about={t('settings.language')}
            onPress={() => setPickingLanguage(true)}
          />
        </View>
      </View>
      {isPickingLanguage && (
        <LanguageSheet
          onPick={(locale) => dispatch(preferencesChanged({ locale }))}
          onClose={() => setPickingLanguage(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { marginVertical: 'auto', alignItems: 'center', gap: space.md },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: 80 },
  column: { width: '100%', maxWidth: 420, flexShrink: 1, gap: space.md },
});
