import type { Task } from '@fourmost/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useHistory, useRecord } from '../../hooks/useRecords';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

interface WithTaskProps {
  id: string;
  /** Goes on with the task as last seen if it is deleted, so that a draft is not swept away. */
  outlivesTask?: boolean;
  children(task: Task): ReactNode;
}

/** A screen about one task, which may be finished, or gone by the time a link to it is followed. */
export function WithTask({ id, outlivesTask, children }: WithTaskProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { notify } = useFeedback();
  const current = useRecord('task', id);
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);

  const task = current ?? (outlivesTask ? lastSeen : undefined);
  const isGone = useHistory(!current) && !task;
  useEffect(() => {
    if (!isGone || !isFocused) return;
    if (!lastSeen) notify({ message: t('tasks.notices.gone') });
    navigation.goBack();
  }, [isFocused, isGone, lastSeen, navigation, notify, t]);

  return task ? (
    children(task)
  ) : (
    <Screen title={t('tasks.task')}>
      <Skeleton />
    </Screen>
  );
}
