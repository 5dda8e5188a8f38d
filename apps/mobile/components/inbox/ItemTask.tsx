import type { InboxItem } from '@fourmost/core/inbox';
import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectTaskOf } from '../../store/selectors/inbox';
import { Chip } from '../common/Chip';

/** "Make task", or where the item's task is. */
export function ItemTask({ item, name }: { item: InboxItem; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = useAppSelector((state) => selectTaskOf(state, item));

  function makeTask() {
    // In a wide window another item's form may be open beside the list.
    const open = navigation.isFocused() ? StackActions.push : StackActions.replace;
    navigation.dispatch(open('MakeTask', { id: item.id }));
  }

  if (!task)
    return <Chip icon={Plus} label={t('inbox.makeTask')} about={name} onPress={makeTask} />;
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
