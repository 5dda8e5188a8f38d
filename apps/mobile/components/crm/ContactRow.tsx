import type { Contact } from '@fourmost/core';
import { termsNotIn, type Terms } from '@fourmost/core/search';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar } from '../common/Avatar';
import { dotted, RecordRow } from '../search/RecordRow';
import { useLastContact } from './useLastContact';

export const ContactRow = memo(function ContactRow({
  contact,
  terms = [],
}: {
  contact: Contact;
  terms?: Terms;
}) {
  const navigation = useNavigation();
  const { id, name, company, email, phone } = contact;
  const lastContact = useLastContact(id);
  const wasFoundByAddress = termsNotIn(dotted(name, company), terms).length > 0;

  return (
    <RecordRow
      leading={<Avatar name={name} />}
      title={name}
      detail={wasFoundByAddress ? dotted(company, email, phone) : (company ?? email ?? phone)}
      caption={lastContact}
      terms={terms}
      onPress={() => navigation.navigate('Contact', { id })}
    />
  );
});
