import { Linking } from 'react-native';
import { useFeedback } from './useFeedback';
import { useTranslation } from './useTranslation';

/** Hands a link to the browser, the phone or the mail app, and says so if the device has none. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  return (url: string) =>
    void Linking.openURL(url).catch(() => notify({ message: t('crm.noAppForLink') }));
}
