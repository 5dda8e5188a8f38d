import { changedFields, updating, type Activity, type Contact } from '@fourmost/core';
import { useState } from 'react';
import { WithRecord } from '../../components/common/WithRecord';
import type { Logged } from '../../components/crm/activityDraft';
import { ActivityForm } from '../../components/crm/ActivityForm';
import { useRevival } from '../../components/crm/useRevival';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

function EditActivity({ activity, contact }: { activity: Activity; contact: Contact }) {
  const { t } = useTranslation();
  const save = useSave();
  const revival = [...useRevival('contact', contact), ...useRevival('activity', activity)];
  const [initial] = useState<Logged>(activity);

  async function saveChanges(logged: Logged) {
    const fields = changedFields('activity', initial, logged);
    if (Object.keys(fields).length === 0) return true;
    const intents = [...revival, updating('activity', activity.id, fields)];
    return save({ intents }, { message: t('tasks.notices.saved') });
  }

  return (
    <ActivityForm
      title={t('crm.activity.edit')}
      contactName={contact.name}
      initial={initial}
      onSave={saveChanges}
    />
  );
}

export default function EditActivityScreen({ route }: ScreenProps<'EditActivity'>) {
  return (
    <WithRecord entity="activity" id={route.params.id} outlivesRecord>
      {(activity) => (
        <WithRecord entity="contact" id={activity.contactId} outlivesRecord>
          {(contact) => <EditActivity activity={activity} contact={contact} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}
