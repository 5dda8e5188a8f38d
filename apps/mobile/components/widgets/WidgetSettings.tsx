import LayoutDashboard from '@lucide/icons/icons/layout-dashboard';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';

export function WidgetSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsCard icon={LayoutDashboard} color="success" title={t('widgets.title')}>
      <ListRow
        title={t('widgets.row')}
        subtitle={t('widgets.rowHint')}
        onPress={() => navigation.navigate('Widgets')}
      />
    </SettingsCard>
  );
}
