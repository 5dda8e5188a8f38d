import ArrowDownUp from '@lucide/icons/icons/arrow-down-up';
import FileInput from '@lucide/icons/icons/file-input';
import FileOutput from '@lucide/icons/icons/file-output';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';

export function TransferSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsCard icon={ArrowDownUp} title={t('transfer.title')}>
      <ListRow
        icon={FileInput}
        title={t('transfer.import.title')}
        subtitle={t('transfer.import.hint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon={FileOutput}
        title={t('transfer.export.title')}
        subtitle={t('transfer.export.hint')}
        onPress={() => navigation.navigate('Export')}
      />
    </SettingsCard>
  );
}
