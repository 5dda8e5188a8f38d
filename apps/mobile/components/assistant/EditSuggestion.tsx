import type { Suggestion } from '@fourmost/core';
import { revising } from '@fourmost/core/assistant';
import Pencil from '@lucide/icons/icons/pencil';
import { useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import { DaySheet } from '../common/DaySheet';
import { IconButton } from '../common/IconButton';
import { MoveSheet } from '../tasks/MoveSheet';
import { SuggestedTaskSheet } from './SuggestedTaskSheet';

/** Changes what is proposed, never the task. Completing and archiving have nothing to change. */
export function EditSuggestion({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const save = useSave();
  const [isOpen, setOpen] = useState(false);
  const { action, payload } = suggestion;
  if (action === 'COMPLETE' || action === 'ARCHIVE') return null;

  const revise = (change: Suggestion['payload']) => save(revising(suggestion, change));
  const onClose = () => setOpen(false);
  const sheets = {
    CREATE: <SuggestedTaskSheet payload={payload} onSave={revise} onClose={onClose} />,
    MOVE: (
      <MoveSheet
        current={payload.quadrant ?? 'LATER'}
        onPick={(quadrant) => revise({ quadrant })}
        onClose={onClose}
      />
    ),
    RESCHEDULE: (
      <DaySheet
        title={t('tasks.fields.dueDate')}
        value={payload.dueDate ?? null}
        onPick={(dueDate) => revise({ dueDate })}
        onClose={onClose}
      />
    ),
  };

  return (
    <>
      <IconButton
        icon={Pencil}
        color="muted"
        label={`${t('common.edit')}, ${payload.title}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && sheets[action]}
    </>
  );
}
