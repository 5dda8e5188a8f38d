import { QUADRANTS } from '@fourmost/core';
import { radius, space, tint } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { Text } from '../common/Text';
import { View } from '../common/View';

export function MatrixArt() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.tiles}>
      {QUADRANTS.map((quadrant) => (
        <View key={quadrant} style={[styles.tile, { backgroundColor: tint(colors[quadrant]) }]}>
          <Icon icon={QUADRANT_ICONS[quadrant]} size={32} color={quadrant} />
          <Text variant="cardTitle" color={quadrant}>
            {t(`common.quadrants.${quadrant}`)}
          </Text>
          <Text variant="caption" color={quadrant}>
            {t(`common.quadrantMeanings.${quadrant}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 130,
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.pill,
  },
});
