import type { Quadrant } from '@fourmost/core';
import { radius, size, space } from '@fourmost/theme';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useNavigation } from '@react-navigation/native';
import { memo, use, useDeferredValue, useMemo } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSlots } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { slotsText } from '../common/SlotMeter';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { QuadrantGauge } from '../tasks/QuadrantGauge';
import { DragContext } from './drag/dragBoard';
import { QuadrantRow } from './QuadrantRow';
import { useQuadrantTasks } from './useQuadrantTasks';
import { useRowsBelow } from './useRowsBelow';

/** Later can hold thousands, so it draws only what its half of the window can show. */
const laterRowsIn = (windowHeight: number) =>
  Math.max(6, Math.ceil(windowHeight / 2 / size.touch) - 3);

export const QuadrantCard = memo(function QuadrantCard({
  quadrant,
  projectId,
}: {
  quadrant: Quadrant;
  projectId?: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const board = use(DragContext);
  const { count, limit } = useSlots(quadrant);
  const hasData = useAppSelector((state) => state.sync.hasData);
  const tasks = useQuadrantTasks(quadrant, projectId);
  const laterRows = laterRowsIn(useWindowDimensions().height);
  // Rows that only scrolling can show are drawn after the first frame.
  const mostRows = useDeferredValue(quadrant === 'LATER' ? laterRows : Infinity, laterRows - 2);
  const drawn = useMemo(() => tasks.slice(0, mostRows), [mostRows, tasks]);
  const { below, footReach, onLayout, onScroll, onRowMeasured } = useRowsBelow(
    drawn,
    tasks.length,
    size.touch,
  );

  const name = t(`common.quadrants.${quadrant}`);
  const share = projectId && t('matrix.inProject', { count: tasks.length });
  const more = t('matrix.more', { count: below });
  const openList = () => navigation.navigate('Quadrant', { quadrant, projectId });

  return (
    <View
      ref={(view) => board?.setCard(quadrant, view)}
      role="group"
      aria-label={name}
      style={styles.card}
    >
      <Touchable
        label={[`${name} ${slotsText(count, limit)}`, share].filter(Boolean).join(', ')}
        onPress={openList}
      >
        <QuadrantGauge isHead quadrant={quadrant} title={name} caption={share} />
      </Touchable>
      <ScrollView
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={onLayout}
        onScroll={onScroll}
        style={styles.list}
        contentContainerStyle={styles.rows}
      >
        {drawn.map((task) => (
          <QuadrantRow key={task.id} task={task} onMeasured={onRowMeasured} />
        ))}
        {tasks.length === 0 &&
          (hasData ? (
            <Text variant="caption" color="muted" centered style={styles.meaning}>
              {t(`common.quadrantMeanings.${quadrant}`)}
            </Text>
          ) : (
            <Skeleton />
          ))}
      </ScrollView>
      {below > 0 && (
        <Touchable
          label={`${more}, ${name}`}
          onPress={openList}
          style={[styles.foot, { height: footReach, paddingTop: footReach - size.touch }]}
        >
          <Text variant="label" color={quadrant} fills>
            {more}
          </Text>
          <Icon icon={ChevronRight} size={16} color={quadrant} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  // The padding keeps the keyboard's focus from resting on a row under the foot.
  list: { flex: 1, ...(Platform.OS === 'web' && { scrollPaddingBottom: size.touch }) },
  rows: { flexGrow: 1 },
  meaning: { marginVertical: 'auto', padding: space.lg },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + 2,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
