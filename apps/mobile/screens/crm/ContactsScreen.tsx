import { space } from '@fourmost/theme';
import { useNavigation } from '@react-navigation/native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ContactList, type ContactOrder } from '../../components/crm/ContactList';
import { LapsedBanner } from '../../components/pro/LapsedBanner';
import { ProGate } from '../../components/pro/ProGate';
import { QueryField } from '../../components/search/QueryField';
import { useLocale } from '../../hooks/useLanguage';
import { useTerms } from '../../hooks/useMatches';
import { usePro } from '../../hooks/usePro';
import { useAppSelector } from '../../hooks/useStore';
import { selectContacts } from '../../store/selectors/crm';

const ORDERS = [
  { name: 'name', icon: ArrowDownAZ },
  { name: 'silence', icon: Hourglass },
] as const;

function Contacts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { requirePro } = usePro();
  const hasData = useAppSelector((state) => state.sync.hasData);
  const contacts = useAppSelector((state) => selectContacts(state, locale));
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<ContactOrder>('name');
  const terms = useTerms(query);
  const hasAny = contacts.length > 0;
  const add = () => requirePro('crm') && navigation.navigate('NewContact');

  return (
    <Screen
      title={t('common.tabs.crm')}
      scrolls={false}
      footer={<Button icon={Plus} label={t('crm.add')} onPress={add} />}
    >
      <View style={styles.head}>
        <LapsedBanner />
        {hasAny && <QueryField label={t('crm.search')} onQuery={setQuery} />}
        {hasAny && (
          <ChipRow>
            {ORDERS.map(({ name, icon }) => (
              <Chip
                key={name}
                icon={icon}
                label={t(`crm.orders.${name}`)}
                selected={name === order}
                onPress={() => setOrder(name)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {hasAny && <ContactList key={order} contacts={contacts} order={order} terms={terms} />}
      {!hasAny && !hasData && <Skeleton />}
      {!hasAny && hasData && (
        <EmptyState icon={Users} title={t('crm.empty.title')} message={t('crm.empty.message')} />
      )}
    </Screen>
  );
}

export default function ContactsScreen() {
  const { t } = useTranslation();
  return (
    <ProGate feature="crm" title={t('common.tabs.crm')}>
      <Contacts />
    </ProGate>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, padding: space.lg, paddingBottom: 0 },
});
