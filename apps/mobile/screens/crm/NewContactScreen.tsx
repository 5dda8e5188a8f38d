import { creating } from '@fourmost/core';
import { useState } from 'react';
import { ContactForm } from '../../components/crm/ContactForm';
import { ProGate } from '../../components/pro/ProGate';
import { usePro } from '../../hooks/usePro';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

const BLANK = { name: '', company: '', email: '', phone: '' };

export default function NewContactScreen({ navigation }: ScreenProps<'NewContact'>) {
  const { t } = useTranslation();
  const save = useSave();
  const { requirePro } = usePro();
  const [id] = useState(useServices().newId);

  return (
    <ProGate feature="crm" title={t('crm.new')}>
      <ContactForm
        title={t('crm.new')}
        initialValues={BLANK}
        // Checked on saving, so that a lapse leaves the draft where it is.
        onSave={async (draft) =>
          requirePro('crm') && save({ intents: [creating('contact', id, draft)] })
        }
        onSaved={() => navigation.replace('Contact', { id })}
      />
    </ProGate>
  );
}
