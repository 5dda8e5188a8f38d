import { DO_NOW_LIMIT, updating } from '@fourmost/core';
import { space } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useSlots, useUser } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { SettingsCard } from '../common/SettingsCard';
import { SlotMeter } from '../common/SlotMeter';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';
import { View } from '../common/View';

export function LimitSettings() {
  const { t } = useTranslation();
  const save = useSave();
  const user = useUser();
  const { count, limit } = useSlots('DO_NOW');
  const setLimit = (doNowLimit: number) =>
    save({ intents: [updating('user', user.id, { doNowLimit })] });

  return (
    <SettingsCard icon={QUADRANT_ICONS.DO_NOW} color="DO_NOW" title={t('settings.limit.title')}>
      <View style={styles.body}>
        <Stepper
          {...DO_NOW_LIMIT}
          value={limit}
          text={t('common.taskCount', { count: limit })}
          lessLabel={t('settings.limit.lower')}
          moreLabel={t('settings.limit.raise')}
          onChange={setLimit}
        />
        <SlotMeter quadrant="DO_NOW" count={count} limit={limit} height={6} />
        <Text variant="caption" color={count > limit ? 'warning' : 'muted'}>
          {count > limit ? t('settings.limit.over', { taken: count }) : t('settings.limit.hint')}
        </Text>
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
});
