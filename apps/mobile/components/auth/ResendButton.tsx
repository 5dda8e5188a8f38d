import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { failureText } from '../../locales/errorText';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Mail takes a moment, and an address gets only five an hour. */
const WAIT_SECONDS = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { notify } = useFeedback();
  const locale = useLocale();
  const [seconds, setSeconds] = useState(WAIT_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setSeconds((left) => Math.max(0, left - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resend() {
    setSeconds(WAIT_SECONDS);
    try {
      await auth.sendCode({ email, locale });
      notify({ message: t('auth.code.resent') });
    } catch (thrown) {
      setSeconds(0);
      notify({ message: failureText(t, thrown) });
    }
  }

  return seconds > 0 ? (
    <Text variant="caption" color="muted" centered>
      {t('auth.code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button variant="text" label={t('auth.code.resend')} onPress={resend} />
  );
}
