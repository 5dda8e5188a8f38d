import type { ItemEntity, Records } from '@fourmost/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useHistory, useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

const WORDS = {
  task: { title: 'tasks.task', gone: 'tasks.notices.gone' },
  project: { title: 'tasks.fields.project', gone: 'projects.gone' },
  note: { title: 'projects.note.title', gone: 'projects.note.gone' },
  contact: { title: 'tasks.fields.contact', gone: 'crm.gone' },
  activity: { title: 'crm.activity.title', gone: 'crm.activity.gone' },
} as const;

interface WithRecordProps<E extends ItemEntity> {
  entity: E;
  id: string;
  /** Goes on with the record as last seen if it is deleted, so that a draft is not swept away. */
  outlivesRecord?: boolean;
  children(record: Records[E]): ReactNode;
}

/** A screen about one record, which may be on its way, or gone by the time a link is followed. */
export function WithRecord<E extends keyof typeof WORDS>({
  entity,
  id,
  outlivesRecord,
  children,
}: WithRecordProps<E>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { notify } = useFeedback();
  const words: (typeof WORDS)[keyof typeof WORDS] = WORDS[entity];
  const current = useRecord(entity, id.toLowerCase());
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);

  const record = current ?? (outlivesRecord ? lastSeen : undefined);
  const isGone = useHistory(!current) && !record;
  useEffect(() => {
    if (!isGone || !isFocused) return;
    if (!lastSeen) notify({ message: t(words.gone) });
    navigation.goBack();
  }, [isFocused, isGone, lastSeen, navigation, notify, t, words]);

  return record ? (
    children(record)
  ) : (
    <Screen title={t(words.title)}>
      <Skeleton />
    </Screen>
  );
}
