import type { Contact } from '@fourmost/core';
import { byLongestSilence } from '@fourmost/core/crm';
import { matchContacts, type Terms } from '@fourmost/core/search';
import { space } from '@fourmost/theme';
import ArrowDownAZ from '@lucide/icons/icons/arrow-down-a-z';
import Hourglass from '@lucide/icons/icons/hourglass';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMatches, useTerms } from '../../hooks/useMatches';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLastContacts } from '../../store/selectors/crm';
import { Chip, ChipRow } from '../common/Chip';
import { LongList } from '../common/LongList';
import { SearchField } from '../common/SearchField';
import { View } from '../common/View';
import { BestFew, ResultsPage, SCREENFUL } from '../search/BestFew';
import { NoMatches } from '../search/NoMatches';
import { ContactRow } from './ContactRow';

const ORDERS = [
  { name: 'name', icon: ArrowDownAZ },
  { name: 'silence', icon: Hourglass },
] as const;
type Order = (typeof ORDERS)[number]['name'];

const OrderChips = memo(function OrderChips({
  order,
  onPick,
}: {
  order: Order;
  onPick(order: Order): void;
}) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {ORDERS.map(({ name, icon }) => (
        <Chip
          key={name}
          icon={icon}
          label={t(`crm.orders.${name}`)}
          selected={name === order}
          onPress={() => onPick(name)}
        />
      ))}
    </ChipRow>
  );
});

/** `contacts` come in alphabetical order. */
export function ContactList({ contacts }: { contacts: readonly Contact[] }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('name');
  const [shownInFull, showInFull] = useState<Terms>();
  const terms = useTerms(query);
  const latest = useAppSelector(selectLastContacts);
  const found = useMatches(matchContacts, contacts, terms);
  const ordered = useMemo(
    () => (order === 'name' ? found : byLongestSilence(found, latest)),
    [found, latest, order],
  );

  const total = t('crm.count', { count: found.length });
  const renderRow = (contact: Contact) => <ContactRow contact={contact} terms={terms} />;
  const headingOf = ({ id }: Contact) =>
    order === 'name' ? total : t(latest.has(id) ? 'crm.longestFirst' : 'crm.notContacted');
  // With large text the chips scroll with the list, or they would leave it no room.
  const orders = <OrderChips order={order} onPick={setOrder} />;
  const list =
    terms.length === 0 || terms === shownInFull ? (
      <LongList
        items={ordered}
        header={isCramped ? <View style={styles.orders}>{orders}</View> : null}
        // A phone's recycled rows would keep their old order for screen readers.
        key={order + query}
        headingOf={headingOf}
        renderRow={renderRow}
      />
    ) : (
      <ResultsPage>
        <BestFew
          title={total}
          records={ordered}
          rows={SCREENFUL}
          renderRow={renderRow}
          onShowAll={() => showInFull(terms)}
        />
      </ResultsPage>
    );

  return (
    <>
      <View style={styles.head}>
        <SearchField label={t('crm.search')} value={query} onChangeText={setQuery} />
        {!isCramped && orders}
      </View>
      {found.length > 0 ? list : <NoMatches />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingHorizontal: space.lg },
  orders: { paddingTop: space.sm },
});
