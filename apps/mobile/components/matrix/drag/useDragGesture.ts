import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Point {
  x: number;
  y: number;
}

export interface DragEvents {
  onLift(): void;
  onMove(point: Point): void;
  /** With null if the system took the touch away. */
  onRelease(point: Point | null): void;
}

const HOLD_MS = 280;
const MOUSE_SLACK = 8;

/** A finger lifts by holding, so that it can still scroll. A mouse lifts by moving. */
export function useDragGesture({ onLift, onMove, onRelease }: DragEvents) {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });

  const gesture = useMemo(() => {
    const dragging = (pan: PanGesture) =>
      pan
        .onStart(({ x, y }) => {
          'worklet';
          pointer.set({ x, y });
          scheduleOnRN(onLift);
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          pointer.set({ x, y });
          scheduleOnRN(onMove, { x, y });
        })
        .onEnd(({ x, y }, wasReleased) => {
          'worklet';
          scheduleOnRN(onRelease, wasReleased ? { x, y } : null);
        });

    const byMouse = Gesture.Pan()
      .enabled(Platform.OS === 'web')
      .minDistance(MOUSE_SLACK)
      .onTouchesDown((event, state) => {
        'worklet';
        if (event.pointerType !== PointerType.MOUSE) state.fail();
      });
    return Gesture.Race(dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS)), dragging(byMouse));
  }, [onLift, onMove, onRelease, pointer]);

  return { gesture, pointer };
}
