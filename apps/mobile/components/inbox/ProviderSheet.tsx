import { MAIL_PROVIDERS, type MailProvider } from '@fourmost/core/mailbox';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PROVIDER_NAMES } from './providers';

interface ProviderSheetProps {
  onPick(provider: MailProvider): void;
  onClose(): void;
}

export function ProviderSheet({ onPick, onClose }: ProviderSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('inbox.connect')} onClose={onClose}>
      <RowCard>
        {MAIL_PROVIDERS.map((provider) => (
          <ListRow
            key={provider}
            leading={<Avatar name={PROVIDER_NAMES[provider]} />}
            title={PROVIDER_NAMES[provider]}
            subtitle={t(`inbox.offers.${provider}`)}
            onPress={() => {
              onPick(provider);
              onClose();
            }}
          />
        ))}
      </RowCard>
      <Banner icon={ShieldCheck} color="success" message={t('inbox.privacy')} />
    </Sheet>
  );
}
