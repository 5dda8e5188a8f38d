import { deleting, fitTitle } from '@fourmost/core';
import Trash from '@lucide/icons/icons/trash';
import { useFeedback } from './useFeedback';
import { useSave } from './useSave';
import { useTranslation } from './useTranslation';

const WORDS = {
  project: 'projects.delete',
  note: 'projects.note.delete',
  contact: 'crm.delete',
  activity: 'crm.activity.delete',
} as const;

/** Asks first, saying what goes with the record and what stays, and offers Undo afterwards. */
export function useRemove(entity: keyof typeof WORDS) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const save = useSave();

  return async (id: string, name: string) => {
    const { title } = fitTitle(name, 48);
    const isSure = await confirm({
      icon: Trash,
      color: 'danger',
      title: t(`${WORDS[entity]}.title`),
      message: t(`${WORDS[entity]}.message`, { title }),
      confirmLabel: t('common.delete'),
    });
    const message = t(`${WORDS[entity]}.done`, { title });
    return isSure && save({ intents: [deleting(entity, id)] }, { message });
  };
}
