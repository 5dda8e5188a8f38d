import type { LucideIconData } from '@lucide/icons';
import { useState } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { onDemand } from '../common/onDemand';

export const RecordPicker = onDemand(() => import('./RecordPicker'));

export interface LinkProps {
  value: string | null;
  onChange(id: string | null): void;
}

interface RecordFieldProps extends LinkProps {
  entity: 'project' | 'contact';
  icon: LucideIconData;
  mayOpen?(): boolean;
}

/** A form's row for a link to another record. */
export function RecordField({ entity, icon, value, onChange, mayOpen }: RecordFieldProps) {
  const { t } = useTranslation();
  const record = useRecord(entity, value);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={t(`tasks.fields.${entity}`)}
        value={record?.name ?? t('common.none')}
        onPress={() => setPicking(mayOpen?.() ?? true)}
      />
      {isPicking && (
        <RecordPicker
          entity={entity}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
