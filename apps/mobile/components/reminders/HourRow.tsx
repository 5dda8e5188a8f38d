import { dateOf } from '@fourmost/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Chip, ChipRow } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { View } from '../common/View';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** On the day that clocks go forward, today would lack one of its hours. */
const ORDINARY_DAY = '2024-01-15';

export function HourRow() {
  const { t } = useTranslation();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences.reminderHour);
  const [isPicking, setPicking] = useState(false);

  const textOf = (hour: number) =>
    dates.time(new Date(dateOf(ORDINARY_DAY).setHours(hour)).toISOString());
  function pick(reminderHour: number) {
    setPicking(false);
    dispatch(preferencesChanged({ reminderHour }));
  }

  return (
    <>
      <ListRow
        title={t('reminders.hour')}
        value={textOf(chosen)}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('reminders.hour')} onClose={() => setPicking(false)}>
          <View role="radiogroup" aria-label={t('reminders.hour')}>
            <ChipRow>
              {HOURS.map((hour) => (
                <View key={hour} style={styles.hour}>
                  <Chip
                    label={textOf(hour)}
                    selected={hour === chosen}
                    onPress={() => pick(hour)}
                  />
                </View>
              ))}
            </ChipRow>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hour: { flexGrow: 1, minWidth: '22%' } });
