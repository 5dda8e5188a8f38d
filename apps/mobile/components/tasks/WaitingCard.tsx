import type { LimitedQuadrant, Task } from '@fourmost/core';
import { moving, swapping } from '@fourmost/core/tasks';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useSlots } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { QuadrantGauge } from './QuadrantGauge';

/** The ways into the quadrant that a task waits for. */
export function WaitingCard({ task, wanted }: { task: Task; wanted: LimitedQuadrant }) {
  const { t } = useTranslation();
  const dates = useDates();
  const save = useSave();
  const { move, whereItWent } = useTaskActions();
  const { count, limit } = useSlots(wanted);
  const holders = useAppSelector((state) => state.records.open[wanted]);
  const [isSwapping, setSwapping] = useState(false);
  const quadrant = t(`common.quadrants.${wanted}`);
  const confirmed = { message: whereItWent(task.id) };

  function swapWith(holder: Task) {
    setSwapping(false);
    void save(swapping(task, holder, wanted), confirmed);
  }

  return (
    <Card>
      <QuadrantGauge quadrant={wanted} title={t('tasks.waitingFor', { quadrant })} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('daily.waiting.stop')}
          onPress={() => save(moving(task, 'LATER'), confirmed)}
        />
        {count < limit && (
          <Button
            label={t('daily.waiting.moveIn', { quadrant })}
            onPress={() => move(task, wanted)}
          />
        )}
        {/* Over a lowered limit, one leaving makes no room. */}
        {count === limit && (
          <Button label={t('daily.waiting.swap')} onPress={() => setSwapping(true)} />
        )}
      </ButtonRow>
      {isSwapping && (
        <Sheet title={t('daily.waiting.swap')} onClose={() => setSwapping(false)}>
          <Text color="muted">{t('daily.waiting.swapHint', { quadrant })}</Text>
          <RowCard>
            {holders.map((holder) => (
              <ListRow
                key={holder.id}
                title={holder.title}
                value={holder.dueDate && dates.short(holder.dueDate)}
                trailing={<Icon icon={ArrowLeftRight} size={18} color={wanted} />}
                onPress={() => swapWith(holder)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </Card>
  );
}
