import { radius, space, tint } from '@fourmost/theme';
import Ban from '@lucide/icons/icons/ban';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';
import { useSlots } from '../../../hooks/useRecords';
import { useColors } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { View } from '../../common/View';
import type { Zone } from './dragBoard';

/** Lies over a quadrant while a task is in the air, and says whether it has room. */
export function DropZone({
  zone: { quadrant, x, y, width, height },
  isAimedAt,
}: {
  zone: Zone;
  isAimedAt: boolean;
}) {
  const { t } = useTranslation();
  const { count, limit } = useSlots(quadrant);
  const isFull = count >= limit;
  const color = useColors()[isFull ? 'muted' : quadrant];
  const room =
    quadrant === 'LATER'
      ? t('daily.drag.unlimited')
      : t('daily.drag.room', { count: limit - count });

  return (
    <View
      style={[
        styles.zone,
        { left: x, top: y, width, height, borderColor: color },
        isAimedAt ? { backgroundColor: tint(color) } : styles.idle,
      ]}
    >
      <View style={[styles.verdict, { backgroundColor: color }]}>
        <Icon icon={isFull ? Ban : Plus} size={14} color="card" />
        <Text variant="label" color="card">
          {isFull ? t('daily.drag.full') : room}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  idle: { borderStyle: 'dashed' },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
