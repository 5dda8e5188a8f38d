import type { WidgetQuadrant } from '@fourmost/core/widgets';
import { radius, space, tint } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { SlotMeter } from '../common/SlotMeter';
import { Text } from '../common/Text';
import { View } from '../common/View';

interface PreviewTileProps {
  quadrant: WidgetQuadrant;
  shows: 'count' | 'head' | 'titles' | 'titlesAndDates';
}

export function PreviewTile({ quadrant, shows }: PreviewTileProps) {
  const { id, name, count, limit, counter, tasks, footnote } = quadrant;
  const backgroundColor = tint(useColors()[id]);
  const lists = shows === 'titles' || shows === 'titlesAndDates';

  return (
    <View style={[styles.tile, !lists && styles.centred, { backgroundColor }]}>
      <View style={shows !== 'count' && styles.row}>
        <Text variant="label" color={id} numberOfLines={1} fills={shows !== 'count'}>
          {name}
        </Text>
        <Text variant={shows === 'count' ? 'cardTitle' : 'label'} color={id}>
          {counter}
        </Text>
      </View>
      <SlotMeter quadrant={id} count={count} limit={limit ?? Infinity} height={3} />
      {lists &&
        tasks.map((task) => (
          <View key={task.id} style={[styles.row, styles.line]}>
            <Text variant="label" numberOfLines={shows === 'titles' ? 2 : 1} fills>
              {task.title}
            </Text>
            {shows === 'titlesAndDates' && (
              <Text variant="micro" color="muted">
                {task.due}
              </Text>
            )}
          </View>
        ))}
      {lists && !!footnote && (
        <Text variant="tab" color={id} style={styles.line}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm - 2,
    borderRadius: radius.card,
  },
  centred: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  line: { paddingTop: space.xs },
});
