import type { Day } from '@fourmost/core';
import { useState } from 'react';
import { useToday } from '../../../hooks/useDates';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../Button';
import { DateTimeInput } from '../DateTimeInput';

export interface OtherDayProps {
  value: Day | null;
  onPick(day: Day): void;
}

/** Any day at all, from the phone's own date picker. */
export function OtherDay({ value, onPick }: OtherDayProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState(value ?? today);
  return (
    <>
      <DateTimeInput mode="date" label={t('common.dates.other')} value={day} onChange={setDay} />
      <Button label={t('common.dates.use')} onPress={() => onPick(day)} />
    </>
  );
}
