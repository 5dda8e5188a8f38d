import { space } from '@fourmost/theme';
import Plus from '@lucide/icons/icons/plus';
import Users from '@lucide/icons/icons/users';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { View } from '../../components/common/View';
import { ContactList } from '../../components/crm/ContactList';
import { LapsedBanner } from '../../components/pro/LapsedBanner';
import { ProGate } from '../../components/pro/ProGate';
import { useLocale } from '../../hooks/useLanguage';
import { usePro } from '../../hooks/usePro';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectContacts } from '../../store/selectors/crm';

export default function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { requirePro } = usePro();
  const hasData = useAppSelector((state) => state.sync.hasData);
  const contacts = useAppSelector((state) => selectContacts(state, locale));
  const hasAny = contacts.length > 0;
  const add = () => requirePro('crm') && navigation.navigate('NewContact');

  return (
    <ProGate feature="crm" title={t('common.tabs.crm')}>
      <Screen
        title={t('common.tabs.crm')}
        scrolls={!hasAny}
        footer={<Button icon={Plus} label={t('crm.add')} onPress={add} />}
      >
        <View style={hasAny && styles.banner}>
          <LapsedBanner />
        </View>
        {hasAny && <ContactList contacts={contacts} />}
        {!hasAny && !hasData && <Skeleton />}
        {!hasAny && hasData && (
          <EmptyState
            icon={Users}
            title={t('crm.empty.title')}
            message={t('crm.empty.message')}
            action={{
              variant: 'outline',
              label: t('crm.empty.import'),
              onPress: () => requirePro('crm') && navigation.navigate('Import'),
            }}
          />
        )}
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
