import type { Day } from '@fourmost/core';
import Calendar from '@lucide/icons/icons/calendar';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';
import { DaySheet } from '../common/DaySheet';
import { ListRow } from '../common/ListRow';

export function DueDateField({
  value,
  onChange,
}: {
  value: Day | null;
  onChange(day: Day | null): void;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const [isPicking, setPicking] = useState(false);
  const title = t('tasks.fields.dueDate');
  return (
    <>
      <ListRow
        icon={Calendar}
        title={title}
        value={value ? dates.long(value) : t('common.none')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DaySheet title={title} value={value} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
