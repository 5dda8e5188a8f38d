import { QUADRANTS, limitOf } from '@fourmost/core';
import type { ImportPlan } from '@fourmost/core/import';
import { radius, space } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { QuadrantGauge } from '../tasks/QuadrantGauge';
import { countsText } from './countsText';
import { FirstRows } from './FirstRows';

/** What an import adds, and how the matrix will then stand. */
export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const { added, open, waiting } = plan;
  const finished = QUADRANTS.reduce((rest, quadrant) => rest - open[quadrant], added.task);
  const remarks = [
    waiting > 0 && t('transfer.preview.waiting', { count: waiting }),
    finished > 0 && t('transfer.preview.finished', { count: finished }),
  ].filter(Boolean);

  return (
    <Section title={t('transfer.preview.adds')}>
      <Text variant="cardTitle">{countsText(t, (entity) => added[entity])}</Text>
      {added.task > finished && (
        <View style={styles.grid}>
          {QUADRANTS.map((quadrant) => (
            <View
              key={quadrant}
              role="group"
              aria-label={t(`common.quadrants.${quadrant}`)}
              style={[styles.tile, isCramped ? styles.whole : styles.half]}
            >
              <QuadrantGauge
                isHead
                quadrant={quadrant}
                title={t(`common.quadrants.${quadrant}`)}
                caption={t('transfer.preview.new', { count: open[quadrant] })}
                incoming={open[quadrant]}
                limit={limitOf(quadrant, plan.doNowLimit)}
              />
            </View>
          ))}
        </View>
      )}
      {remarks.length > 0 && (
        <Text variant="caption" color="muted">
          {remarks.join('\n')}
        </Text>
      )}
      <FirstRows intents={plan.intents} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { overflow: 'hidden', borderRadius: radius.card },
  half: { flexGrow: 1, flexBasis: '45%', minWidth: 160 },
  whole: { width: '100%' },
});
