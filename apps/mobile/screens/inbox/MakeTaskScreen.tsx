import { mergeEvents, mergeMail, taskFrom } from '@fourmost/core/inbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { onDemand } from '../../components/common/onDemand';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { nameOf } from '../../components/inbox/itemNames';
import { useConnections } from '../../components/inbox/useConnections';
import { useHistory } from '../../hooks/useRecords';
import { useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import type { Connection } from '../../services/inbox/connection';
import { selectTaskOf } from '../../store/selectors/inbox';
import { allOf } from '../../store/table';

const NewTask = onDemand(async () => ({
  default: (await import('../tasks/NewTaskScreen')).NewTask,
}));

/** Reads the item once, so that a refresh which drops it leaves the form alone. */
function MakeTask({ id, connections }: { id: string; connections: Connection[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getState = useGetState();
  const [{ prefill, instead }] = useState(() => {
    const state = getState();
    const items = [...mergeMail(connections), ...mergeEvents(connections)];
    const item = items.find((listed) => listed.id === id);
    if (!item) return { instead: StackActions.popTo('Tabs', { screen: 'Inbox' }) };
    const task = selectTaskOf(state, item);
    if (task) return { instead: StackActions.replace('TaskDetail', { id: task.id }) };
    const contacts = allOf(state.records.tables.contact);
    return {
      prefill: taskFrom(item, { name: nameOf(t, item), today: state.device.today, contacts }),
    };
  });

  useEffect(() => {
    if (instead) navigation.dispatch(instead);
  }, [instead, navigation]);
  return prefill && <NewTask prefill={prefill} />;
}

/** Its URL holds only the item's id, which keeps subjects and addresses out of a browser's history. */
export default function MakeTaskScreen({ route }: ScreenProps<'MakeTask'>) {
  const { t } = useTranslation();
  const connections = useConnections();
  return useHistory() && connections ? (
    <MakeTask id={route.params.id} connections={connections} />
  ) : (
    <Screen title={t('tasks.new')}>
      <Skeleton />
    </Screen>
  );
}
