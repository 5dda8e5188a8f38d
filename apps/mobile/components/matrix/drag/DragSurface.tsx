import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HOLD_MS, type DragSurfaceProps, type Point } from './dragEvents';
import { LiftedTask } from './LiftedTask';

/** Recognises a drag, and moves the lifted task on the UI thread. */
export function DragSurface({
  events: { onLift, onMove, onRelease },
  lifted,
  children,
}: DragSurfaceProps) {
  const isStill = useReducedMotion();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('drag')
        .activateAfterLongPress(HOLD_MS)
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
        }),
    [onLift, onMove, onRelease, pointer],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
        <Animated.View style={[styles.follower, following]}>
          {lifted && <LiftedTask task={lifted} isStill={isStill} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  follower: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
