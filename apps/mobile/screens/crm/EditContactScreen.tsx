import {
  changedFields,
  contactFields,
  updating,
  type Contact,
  type FieldsOf,
} from '@fourmost/core';
import { useState } from 'react';
import { WithRecord } from '../../components/common/WithRecord';
import { ContactForm } from '../../components/crm/ContactForm';
import { useRevival } from '../../components/crm/useRevival';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

function EditContact({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const save = useSave();
  const revival = useRevival('contact', contact);
  const [initialValues] = useState(() => contactFields.parse(contact));

  async function saveChanges(draft: FieldsOf<'contact'>) {
    const fields = changedFields('contact', initialValues, draft);
    if (Object.keys(fields).length === 0) return true;
    const intents = [...revival, updating('contact', contact.id, fields)];
    return save({ intents }, { message: t('tasks.notices.saved') });
  }

  return <ContactForm title={t('crm.edit')} initialValues={initialValues} onSave={saveChanges} />;
}

export default function EditContactScreen({ route }: ScreenProps<'EditContact'>) {
  return (
    <WithRecord entity="contact" id={route.params.id} outlivesRecord>
      {(contact) => <EditContact contact={contact} />}
    </WithRecord>
  );
}
