import { creating, type Contact } from '@fourmost/core';
import { activityRef } from '@fourmost/core/crm';
import { useState } from 'react';
import { WithRecord } from '../../components/common/WithRecord';
import type { FollowUpDraft, Logged } from '../../components/crm/activityDraft';
import { ActivityForm } from '../../components/crm/ActivityForm';
import { useRevival } from '../../components/crm/useRevival';
import { usePro } from '../../hooks/usePro';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

function LogActivity({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const save = useSave();
  const { newId } = useServices();
  const { requirePro } = usePro();
  const { whereItWent } = useTaskActions();
  const revival = useRevival('contact', contact);
  const [id] = useState(newId);
  const [taskId] = useState(newId);
  const [initial] = useState((): Logged => ({
    kind: 'CALL',
    summary: '',
    occurredAt: new Date().toISOString(),
  }));

  async function log(logged: Logged, followUp: FollowUpDraft | null) {
    if (!requirePro('crm')) return false;
    const contactId = contact.id;
    const intents = [...revival, creating('activity', id, { ...logged, contactId })];
    if (!followUp) return save({ intents }, { message: t('crm.activity.logged') });
    intents.push(creating('task', taskId, { ...followUp, contactId, sourceRef: activityRef(id) }));
    return save({ intents }, { message: whereItWent(taskId) });
  }

  return (
    <ActivityForm
      title={t('crm.activity.log')}
      contactName={contact.name}
      initial={initial}
      offersFollowUp
      onSave={log}
    />
  );
}

export default function LogActivityScreen({ route }: ScreenProps<'LogActivity'>) {
  return (
    <WithRecord entity="contact" id={route.params.id} outlivesRecord>
      {(contact) => <LogActivity contact={contact} />}
    </WithRecord>
  );
}
