import MicOff from '@lucide/icons/icons/mic-off';
import { Linking, Platform } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../common/EmptyState';

export function MicrophoneDenied({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  // A page cannot open the browser's settings.
  const isBrowser = Platform.OS === 'web';
  return (
    <EmptyState
      icon={MicOff}
      color="warning"
      title={t('voice.denied.title')}
      message={t(isBrowser ? 'voice.denied.inBrowser' : 'voice.denied.onPhone')}
      action={
        isBrowser
          ? { label: t('common.retry'), onPress: onRetry }
          : { label: t('voice.denied.openSettings'), onPress: () => Linking.openSettings() }
      }
    />
  );
}
