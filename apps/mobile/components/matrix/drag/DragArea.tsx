import type { Quadrant } from '@fourmost/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../hooks/useServices';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { createDragBoard, DragContext, type Lift } from './dragBoard';
import { DropZone } from './DropZone';
import { LiftedTask } from './LiftedTask';
import { useDragGesture, type DragEvents } from './useDragGesture';
import { useHeldPointer } from './useHeldPointer';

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
  const { gesture, pointer } = useDragGesture(events);
  useHeldPointer(lift !== null);

  return (
    <DragContext value={board}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.area}
          onStartShouldSetResponderCapture={() => board.press(null)}
        >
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
            {lift && <LiftedTask task={lift.task} pointer={pointer} />}
          </View>
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  above: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
