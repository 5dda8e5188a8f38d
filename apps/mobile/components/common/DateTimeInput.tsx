import { dateOf, dayOf } from '@fourmost/core';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Clock from '@lucide/icons/icons/clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLocale } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { RowCard } from './Card';
import { ListRow } from './ListRow';
import { FieldError } from './TextField';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty one while what is typed is impossible. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

/** The platform's own date or time picker. */
export function DateTimeInput({ mode, label, value, onChange, error }: DateTimeInputProps) {
  const dates = useDates();
  const locale = useLocale();
  const { colors, scheme } = useTheme();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? dateOf(value) : new Date(`${dates.today}T${value}:00`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? dayOf(picked) : format(picked, 'HH:mm')),
  };
  const control =
    Platform.OS === 'android'
      ? {
          value: isDate ? dates.full(value) : dates.time(picker.value.toISOString()),
          onPress: () => DateTimePickerAndroid.open(picker),
        }
      : {
          trailing: (
            <DateTimePicker
              {...picker}
              aria-label={label}
              locale={locale}
              themeVariant={scheme}
              accentColor={colors.primary}
            />
          ),
        };

  return (
    <>
      <RowCard>
        <ListRow icon={isDate ? CalendarDays : Clock} title={label} {...control} />
      </RowCard>
      <FieldError>{error}</FieldError>
    </>
  );
}
