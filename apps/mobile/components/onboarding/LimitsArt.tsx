import { LIMITED_QUADRANTS, limitOf } from '@fourmost/core';
import { space } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../common/Card';
import { QuadrantChip } from '../common/QuadrantChip';
import { SlotMeter, slotsText } from '../common/SlotMeter';
import { Text } from '../common/Text';
import { View } from '../common/View';

const FILLED = { DO_NOW: 0.6, PLAN: 1, DELEGATE: 0.4 };

export function LimitsArt() {
  const { t } = useTranslation();
  const { doNowLimit } = useUser();
  return (
    <Card style={styles.card}>
      {LIMITED_QUADRANTS.map((quadrant) => {
        const limit = limitOf(quadrant, doNowLimit);
        const count = Math.ceil(limit * FILLED[quadrant]);
        return (
          <View key={quadrant} style={styles.meter}>
            <View style={styles.line}>
              <QuadrantChip quadrant={quadrant} />
              <Text variant="cardTitle" color={quadrant}>
                {slotsText(count, limit)}
              </Text>
            </View>
            <SlotMeter quadrant={quadrant} count={count} limit={limit} height={14} />
          </View>
        );
      })}
      <View style={styles.line}>
        <QuadrantChip quadrant="LATER" />
        <Text variant="cardTitle" color="LATER">
          {t('daily.drag.unlimited')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xl },
  meter: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
