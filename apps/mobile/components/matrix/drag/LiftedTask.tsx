import type { Task } from '@fourmost/core';
import { motion, radius, tint } from '@fourmost/theme';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { themedStyles } from '../../../hooks/useTheme';
import { TaskRow } from '../../tasks/TaskRow';
import type { Point } from './useDragGesture';

const WIDTH = 190;
/** Above the finger, so that the title stays readable. */
const RISE = 52;

export function LiftedTask({ task, pointer }: { task: Task; pointer: SharedValue<Point> }) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - WIDTH / 2 },
      { translateY: pointer.get().y - RISE },
      { scale: isStill ? 1 : motion.liftScale },
      { rotate: isStill ? '0deg' : motion.liftTilt },
    ],
  }));
  return (
    <Animated.View style={[styles.card, following]}>
      <TaskRow task={task} compact />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    position: 'absolute',
    width: WIDTH,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    boxShadow: `0 8px 24px ${tint(colors.primary, 0.3)}`,
  },
}));
