import FileText from '@lucide/icons/icons/file-text';
import Info from '@lucide/icons/icons/info';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Shield from '@lucide/icons/icons/shield';
import UserX from '@lucide/icons/icons/user-x';
import Constants from 'expo-constants';
import { BrandHeading } from '../../components/about/BrandHeading';
import { RowCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

export default function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} width="form">
      <BrandHeading level={2} />
      <RowCard>
        <ListRow icon={Info} title={t('about.version')} value={Constants.expoConfig?.version} />
        <ListRow
          icon={LayoutGrid}
          title={t('onboarding.title')}
          onPress={() => navigation.navigate('Welcome')}
        />
        <ListRow
          icon={Shield}
          title={t('about.privacy.title')}
          subtitle={t('about.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          title={t('about.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon={UserX}
          title={t('about.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowCard>
    </Screen>
  );
}
