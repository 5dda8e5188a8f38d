import { deleting, type Quadrant, type Save, type Task } from '@fourmost/core';
import { archiving, completingAll, movingAll } from '@fourmost/core/tasks';
import Archive from '@lucide/icons/icons/archive';
import Check from '@lucide/icons/icons/check';
import Move from '@lucide/icons/icons/move';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useSave } from '../../hooks/useSave';
import { useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { fullText } from '../../locales/errorText';
import { selectLimit, selectRoom, selectStepsOf } from '../../store/selectors/records';
import { ActionBar } from '../common/ActionBar';
import { RowCard } from '../common/Card';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { MoveSheet } from '../tasks/MoveSheet';

interface SelectionBarProps {
  quadrant: Quadrant;
  tasks: readonly Task[];
  onDone(): void;
}

/** Acts on all the selected tasks at once, with one Undo. */
export function SelectionBar({ quadrant, tasks, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const save = useSave();
  const getState = useGetState();
  const { confirm } = useFeedback();
  const [isMoving, setMoving] = useState(false);
  const count = tasks.length;

  async function finish(
    what: 'completed' | 'moved' | 'archived' | 'deleted',
    saves: Save | Save[],
  ) {
    if (await save(saves, { message: t(`daily.selection.${what}`, { count }) })) onDone();
  }

  function complete() {
    const state = getState();
    return finish(
      'completed',
      completingAll(tasks, ({ id }) => selectStepsOf(state, id), state.device.today),
    );
  }

  async function move(to: Quadrant) {
    const state = getState();
    const room = selectRoom(state, to);
    if (to !== 'LATER' && room < count) {
      const full = {
        quadrant: to,
        count: state.records.open[to].length,
        limit: selectLimit(state, to),
      };
      const restMayWait = await confirm({
        icon: QUADRANT_ICONS[to],
        color: to,
        title: room > 0 ? t('daily.drag.room', { count: room }) : fullText(t, full),
        message: t('daily.selection.overflow', {
          count: count - room,
          quadrant: t(`common.quadrants.${to}`),
        }),
        confirmLabel: t('common.full.saveToLater'),
      });
      if (!restMayWait) return;
    }
    await finish('moved', movingAll(tasks, to, room));
  }

  const archive = () =>
    finish('archived', { intents: tasks.flatMap((task) => archiving(task).intents) });

  async function remove() {
    const isSure = await confirm({
      icon: Trash,
      color: 'danger',
      title: t('daily.selection.deleteTitle', { count }),
      message: t('daily.selection.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) await finish('deleted', { intents: tasks.map(({ id }) => deleting('task', id)) });
  }

  return (
    <>
      <RowCard>
        <ActionBar
          disabled={count === 0}
          actions={[
            { icon: Check, label: t('tasks.complete'), onPress: complete },
            { icon: Move, label: t('tasks.move'), onPress: () => setMoving(true) },
            { icon: Archive, label: t('tasks.archive'), onPress: archive },
            { icon: Trash, label: t('common.delete'), onPress: remove },
          ]}
        />
      </RowCard>
      {isMoving && <MoveSheet current={quadrant} onPick={move} onClose={() => setMoving(false)} />}
    </>
  );
}
