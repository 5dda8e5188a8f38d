import { QUADRANTS } from '@fourmost/core';
import { totalOf, type Tally } from '@fourmost/core/insights';
import { space } from '@fourmost/theme';
import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../common/Chip';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { View } from '../common/View';

/** A bar in words: "5 tasks, Do Now 2, Plan 3". */
export const tallyText = (t: TFunction, tally: Tally) =>
  [
    t('common.taskCount', { count: totalOf(tally) }),
    ...QUADRANTS.filter((quadrant) => tally[quadrant] > 0).map(
      (quadrant) => `${t(`common.quadrants.${quadrant}`)} ${tally[quadrant]}`,
    ),
  ].join(', ');

export function TallyLegend({ tally }: { tally: Tally }) {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {QUADRANTS.map((quadrant) => (
        <Chip
          key={quadrant}
          icon={QUADRANT_ICONS[quadrant]}
          color={quadrant}
          label={`${t(`common.quadrants.${quadrant}`)} ${tally[quadrant]}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
