import type { Contact } from '@fourmost/core';
import { byLongestSilence } from '@fourmost/core/crm';
import { matchContacts, type Terms } from '@fourmost/core/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatches } from '../../hooks/useMatches';
import { useAppSelector } from '../../hooks/useStore';
import { selectLastContacts } from '../../store/selectors/crm';
import { LongList } from '../common/LongList';
import { NoMatches } from '../search/NoMatches';
import { ContactRow } from './ContactRow';

export type ContactOrder = 'name' | 'silence';

interface ContactListProps {
  /** In alphabetical order. */
  contacts: readonly Contact[];
  order: ContactOrder;
  terms: Terms;
}

export const ContactList = memo(function ContactList({ contacts, order, terms }: ContactListProps) {
  const { t } = useTranslation();
  const latest = useAppSelector(selectLastContacts);
  const found = useMatches(matchContacts, contacts, terms);
  const ordered = useMemo(
    () => (order === 'name' ? found : byLongestSilence(found, latest)),
    [found, latest, order],
  );
  if (found.length === 0) return <NoMatches />;

  const total = t('crm.count', { count: found.length });
  const [contacted, notContacted] = [t('crm.longestFirst'), t('crm.notContacted')];
  return (
    <LongList
      items={ordered}
      query={terms}
      headingOf={({ id }) => (order === 'name' ? total : latest.has(id) ? contacted : notContacted)}
      renderRow={(contact) => <ContactRow contact={contact} terms={terms} />}
    />
  );
});
