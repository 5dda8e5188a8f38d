import { QUADRANTS } from '@fourmost/core';
import { space } from '@fourmost/theme';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { DragArea } from './drag/DragArea';
import { QuadrantCard } from './QuadrantCard';

const TWO_BY_TWO = [QUADRANTS.slice(0, 2), QUADRANTS.slice(2)];

function Quadrants({ projectId }: { projectId?: string }) {
  const { isCramped } = useLayout();

  if (isCramped) {
    return (
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.column}>
        {QUADRANTS.map((quadrant) => (
          <View key={quadrant} style={styles.stacked}>
            <QuadrantCard quadrant={quadrant} projectId={projectId} />
          </View>
        ))}
      </ScrollView>
    );
  }
  return (
    <View style={styles.grid}>
      {TWO_BY_TWO.map((pair, index) => (
        <View key={index} style={[styles.grid, styles.pair]}>
          {pair.map((quadrant) => (
            <QuadrantCard key={quadrant} quadrant={quadrant} projectId={projectId} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** The four quadrants, filling their parent: the whole account's, or one project's share. */
export function MatrixGrid({ projectId }: { projectId?: string }) {
  return (
    <DragArea>
      <Quadrants projectId={projectId} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: space.sm },
  pair: { flexDirection: 'row' },
  column: { gap: space.sm },
  stacked: { height: 320 },
});
