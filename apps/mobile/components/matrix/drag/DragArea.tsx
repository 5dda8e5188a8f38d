import type { Quadrant } from '@fourmost/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { createDragBoard, DragContext, type Lift } from './dragBoard';
import type { DragEvents } from './dragEvents';
import { DragSurface } from './DragSurface';
import { DropZone } from './DropZone';

/** Lets any row inside be dragged to another quadrant, with one gesture for them all. */
export function DragArea({ children }: { children: ReactNode }) {
  const { haptics } = useServices();
  const { move } = useTaskActions();
  const [board] = useState(createDragBoard);
  const [lift, setLift] = useState<Lift | null>(null);
  const [aim, setAim] = useState<Quadrant>();

  const events = useMemo<DragEvents>(
    () => ({
      async onLift() {
        const lifted = await board.lift();
        if (lifted) haptics.bump();
        setLift(lifted);
      },
      onMove: (point) => setAim(board.quadrantAt(point)),
      async onRelease(point) {
        const drop = await board.drop(point);
        setLift(null);
        setAim(undefined);
        if (!drop) return;
        haptics.bump();
        await move(drop.task, drop.to);
      },
    }),
    [board, haptics, move],
  );

  return (
    <DragContext value={board}>
      <DragSurface events={events} lifted={lift?.task}>
        <View style={styles.area} onStartShouldSetResponderCapture={() => board.press(null)}>
          {children}
          <View
            aria-hidden
            ref={(view) => board.setArea(view)}
            collapsable={false}
            style={styles.above}
          >
            {lift?.targets.map((zone) => (
              <DropZone key={zone.quadrant} zone={zone} isAimedAt={zone.quadrant === aim} />
            ))}
          </View>
        </View>
      </DragSurface>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  above: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
