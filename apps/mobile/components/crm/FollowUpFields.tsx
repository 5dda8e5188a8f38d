import { addDays, fitTitle, flagsOf } from '@fourmost/core';
import Calendar from '@lucide/icons/icons/calendar';
import CornerDownRight from '@lucide/icons/icons/corner-down-right';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { DaySheet } from '../common/DaySheet';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { PriorityFields } from '../tasks/PriorityFields';
import type { FollowUpDraft } from './activityDraft';

const DUE_IN_DAYS = 7;

interface FollowUpFieldsProps {
  contactName: string;
  value: FollowUpDraft | null;
  titleError?: string;
  onChange(value: FollowUpDraft | null): void;
}

export function FollowUpFields({ contactName, value, titleError, onChange }: FollowUpFieldsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [isPickingDay, setPickingDay] = useState(false);
  // What the switch brings back, so that turning it off by mistake loses nothing.
  const [putAside, setPutAside] = useState<FollowUpDraft>({
    title: fitTitle(t('crm.followUp.usualTitle', { name: contactName })).title,
    dueDate: addDays(dates.today, DUE_IN_DAYS),
    ...flagsOf('PLAN'),
  });

  function toggle() {
    if (value) setPutAside(value);
    onChange(value ? null : putAside);
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          icon={CornerDownRight}
          title={t('crm.followUp.add')}
          isOn={!!value}
          onChange={toggle}
        />
        {value && (
          <ListRow
            icon={Calendar}
            title={t('tasks.fields.dueDate')}
            value={value.dueDate ? dates.long(value.dueDate) : t('common.none')}
            onPress={() => setPickingDay(true)}
          />
        )}
      </RowCard>
      {value && (
        <>
          <TextField
            label={t('crm.followUp.title')}
            value={value.title}
            error={titleError}
            onChangeText={(title) => onChange({ ...value, title })}
          />
          <PriorityFields flags={value} onChange={(flags) => onChange({ ...value, ...flags })} />
        </>
      )}
      {value && isPickingDay && (
        <DaySheet
          title={t('tasks.fields.dueDate')}
          value={value.dueDate}
          onPick={(dueDate) => onChange({ ...value, dueDate })}
          onClose={() => setPickingDay(false)}
        />
      )}
    </>
  );
}
