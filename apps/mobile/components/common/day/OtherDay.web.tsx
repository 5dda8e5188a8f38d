import { dateOf } from '@fourmost/core';
import Check from '@lucide/icons/icons/check';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useToday } from '../../../hooks/useDates';
import { useLocale } from '../../../hooks/useLanguage';
import { useTranslation } from '../../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { MonthGrid } from './MonthGrid';
import type { OtherDayProps } from './OtherDay';
import { readDay } from './readDay';

/** A browser's own date field speaks the browser's language, so the app brings its own. */
export function OtherDay({ value, onPick }: OtherDayProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [text, setText] = useState(value ? format(dateOf(value), 'P') : '');
  const [cursor, setCursor] = useState(value ?? today);
  const [isRefused, setRefused] = useState(false);
  const typedDay = readDay(text, locale, today);
  const submit = () => (typedDay ? onPick(typedDay) : setRefused(true));

  function type(typed: string) {
    setText(typed);
    setRefused(false);
    setCursor(readDay(typed, locale, today) ?? cursor);
  }

  return (
    <>
      <TextField
        label={t('common.dates.other')}
        labelInside
        placeholder={t('common.dates.type')}
        value={text}
        error={
          isRefused ? t('common.dates.unread', { example: format(dateOf(today), 'P') }) : undefined
        }
        onChangeText={type}
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        trailing={<IconButton icon={Check} label={t('common.dates.use')} onPress={submit} />}
      />
      <MonthGrid chosen={typedDay} cursor={cursor} onMove={setCursor} onPick={onPick} />
    </>
  );
}
