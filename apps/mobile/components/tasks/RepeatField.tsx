import type { RepeatRule } from '@fourmost/core';
import Repeat from '@lucide/icons/icons/repeat';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { RepeatSheet } from './RepeatSheet';
import { useRepeatText } from './useRepeatText';

export function RepeatField({
  value,
  onChange,
}: {
  value: RepeatRule | null;
  onChange(rule: RepeatRule | null): void;
}) {
  const { t } = useTranslation();
  const { repeatText } = useRepeatText();
  const [isPicking, setPicking] = useState(false);

  function close(rule: RepeatRule | null) {
    setPicking(false);
    if (rule !== value) onChange(rule);
  }

  return (
    <>
      <ListRow
        icon={Repeat}
        title={t('tasks.fields.repeat')}
        value={repeatText(value)}
        onPress={() => setPicking(true)}
      />
      {isPicking && <RepeatSheet value={value} onClose={close} />}
    </>
  );
}
