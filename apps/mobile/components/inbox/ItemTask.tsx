import { taskFinder, taskFrom, type InboxItem } from '@fourmost/core/inbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useGetState } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectOpenTasks } from '../../store/selectors/records';
import { allOf } from '../../store/table';
import { Chip } from '../common/Chip';

const selectOpenFinder = createSelector([selectOpenTasks], (tasks) => taskFinder(tasks));
const selectFinishedFinder = createSelector(
  [(state: RootState) => state.records.finished],
  (tasks) => taskFinder(tasks),
);

/** "Make task", or where the item's task is. */
export function ItemTask({ item, name }: { item: InboxItem; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getState = useGetState();
  const task = useAppSelector(
    (state) => selectOpenFinder(state)(item) ?? selectFinishedFinder(state)(item),
  );

  function makeTask() {
    const { device, records } = getState();
    const contacts = allOf(records.tables.contact);
    // In a wide window another item's form may be open beside the list.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    navigation.navigate('NewTask', taskFrom(item, { name, today: device.today, contacts }));
  }

  if (!task) return <Chip icon={Plus} label={t('inbox.makeTask')} about={name} onPress={makeTask} />;
  return (
    <Chip
      icon={Check}
      color="muted"
      label={
        task.status === 'OPEN'
          ? t('inbox.taskIn', { quadrant: t(`common.quadrants.${task.quadrant}`) })
          : t(`tasks.status.${task.status}`)
      }
      about={name}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    />
  );
}
