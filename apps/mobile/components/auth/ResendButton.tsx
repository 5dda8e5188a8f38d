import { useEffect, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Mail takes a moment, and an address gets only five an hour. */
const WAIT_MS = 30_000;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { notify } = useFeedback();
  const locale = useLocale();
  const [now, setNow] = useState(Date.now);
  // By the clock, because timers stand still while the user is in their mail app.
  const [readyAt, setReadyAt] = useState(now + WAIT_MS);
  const seconds = Math.round((readyAt - now) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resend() {
    setReadyAt(now + WAIT_MS);
    try {
      await auth.sendCode({ email, locale });
      notify({ message: t('auth.code.resent') });
    } catch (thrown) {
      setReadyAt(now);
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
