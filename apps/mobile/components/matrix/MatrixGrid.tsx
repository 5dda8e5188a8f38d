import { QUADRANTS } from '@fourmost/core';
import { space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { ScrollView } from '../common/ScrollView';
import { View } from '../common/View';
import { DragArea } from './drag/DragArea';
import { QuadrantCard } from './QuadrantCard';

/** Below `minHeight` the cards would show no tasks, so the page scrolls instead. */
const TWO_BY_TWO = { rows: [QUADRANTS.slice(0, 2), QUADRANTS.slice(2)], minHeight: 400 };
const STACKED = { rows: QUADRANTS.map((quadrant) => [quadrant]), minHeight: 1280 };

interface MatrixGridProps {
  /** Shows only this project's share. */
  projectId?: string;
  /** Banners above the quadrants. */
  children?: ReactNode;
}

/** The four quadrants, filling their parent. */
export function MatrixGrid({ projectId, children }: MatrixGridProps) {
  const { rows, minHeight } = useLayout().isCramped ? STACKED : TWO_BY_TWO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.page}
    >
      {children}
      <View style={[styles.room, { minHeight }]}>
        <DragArea>
          <View style={styles.grid}>
            {rows.map((row) => (
              <View key={row[0]} style={styles.row}>
                {row.map((quadrant) => (
                  <QuadrantCard key={quadrant} quadrant={quadrant} projectId={projectId} />
                ))}
              </View>
            ))}
          </View>
        </DragArea>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.sm },
  room: { flexGrow: 1 },
  // Out of the flow, so that the cards take the room that there is, not the room they would like.
  grid: { position: 'absolute', inset: 0, gap: space.sm },
  row: { flex: 1, flexDirection: 'row', gap: space.sm },
});
