import type { Task } from '@fourmost/core';
import { motion, radius, tint } from '@fourmost/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { View } from '../../common/View';
import { TaskRow } from '../../tasks/TaskRow';

const WIDTH = 190;
/** Above the finger, so that the title stays readable. */
const RISE = 52;

/** `isStill` is for a user who has asked for less motion. */
export function LiftedTask({ task, isStill }: { task: Task; isStill: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.card, !isStill && styles.tilted]}>
      <TaskRow task={task} compact />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    position: 'relative',
    top: -RISE,
    left: -WIDTH / 2,
    width: WIDTH,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    boxShadow: `0 8px 24px ${tint(colors.primary, 0.3)}`,
  },
  tilted: { transform: [{ scale: motion.liftScale }, { rotate: motion.liftTilt }] },
}));
