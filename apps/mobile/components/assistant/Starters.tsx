import Archive from '@lucide/icons/icons/archive';
import ListTree from '@lucide/icons/icons/list-tree';
import Sun from '@lucide/icons/icons/sun';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOpenTasks } from '../../store/selectors/records';
import { RowCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { LongList } from '../common/LongList';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { Sheet } from '../common/Sheet';

interface StartersProps {
  /** Chips, under a conversation that has begun. */
  isCompact?: boolean;
  onAsk(question: string): void;
}

export function Starters({ isCompact, onAsk }: StartersProps) {
  const { t } = useTranslation();
  const tasks = useAppSelector(selectOpenTasks);
  const [isPicking, setPicking] = useState(false);
  const asking = (label: string) => ({ label, onPress: () => onAsk(label) });
  const split = { label: t('assistant.starters.split'), onPress: () => setPicking(true) };
  const starters = [
    { icon: Sun, ...asking(t('assistant.starters.plan')) },
    { icon: Archive, ...asking(t('assistant.starters.drop')) },
    ...(tasks.length > 0 ? [{ icon: ListTree, ...split }] : []),
  ];

  function pick(title: string) {
    setPicking(false);
    onAsk(t('assistant.starters.splitNamed', { title }));
  }

  return (
    <>
      {isCompact ? (
        <ChipRow>
          {starters.map((starter) => (
            <Chip key={starter.label} {...starter} />
          ))}
        </ChipRow>
      ) : (
        <RowCard>
          {starters.map(({ label, ...starter }) => (
            <ListRow key={label} title={label} {...starter} />
          ))}
        </RowCard>
      )}
      {isPicking && (
        <Sheet
          title={t('assistant.starters.which')}
          scrolls={false}
          onClose={() => setPicking(false)}
        >
          <LongList
            items={tasks}
            renderRow={({ title, quadrant }) => (
              <ListRow
                leading={<Icon icon={QUADRANT_ICONS[quadrant]} color={quadrant} />}
                title={title}
                trailing={null}
                onPress={() => pick(title)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
