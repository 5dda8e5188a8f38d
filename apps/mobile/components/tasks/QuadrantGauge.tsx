import type { Quadrant } from '@fourmost/core';
import { radius, space, tint } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useSlots } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { SlotMeter, slotsText } from '../common/SlotMeter';
import { Text } from '../common/Text';
import { View } from '../common/View';

interface QuadrantGaugeProps {
  quadrant: Quadrant;
  title: string;
  /** A second line, such as a project's share of the count. */
  caption?: string;
  /** As the head of a quadrant's card: square and tight. */
  isHead?: boolean;
  /** Tasks that are about to be added. */
  incoming?: number;
  /** A limit that is about to replace the account's. */
  limit?: number;
}

/** The window widths from which half of one holds the longest name, "Suunnittele 10/10". */
const HEAD_FITS = { withIcon: 360, atFullSize: 380 };

/** How full a quadrant is, in its own colour. */
export function QuadrantGauge({
  quadrant,
  title,
  caption,
  isHead,
  incoming = 0,
  ...coming
}: QuadrantGaugeProps) {
  const slots = useSlots(quadrant);
  const count = slots.count + incoming;
  const limit = coming.limit ?? slots.limit;
  const backgroundColor = tint(useColors()[quadrant]);
  const { textWidth, isCramped } = useLayout();
  const room = isHead && !isCramped ? textWidth : Infinity;
  const variant = room < HEAD_FITS.atFullSize || isCramped ? 'row' : 'bodyStrong';
  const hasIcon = isHead ? room >= HEAD_FITS.withIcon : !isCramped;
  return (
    <View style={[styles.gauge, isHead && styles.head, { backgroundColor }]}>
      <View style={styles.line}>
        {hasIcon && <Icon icon={QUADRANT_ICONS[quadrant]} size={16} color={quadrant} />}
        <Text variant={variant} color={quadrant} fills>{`${title} `}</Text>
        <Text variant={variant} color={quadrant} style={styles.counter}>
          {slotsText(count, limit)}
        </Text>
      </View>
      {(isHead || quadrant !== 'LATER') && (
        <SlotMeter quadrant={quadrant} count={count} limit={limit} />
      )}
      {!!caption && (
        <Text variant="micro" color={quadrant}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.xs + 2,
    padding: space.md,
    borderRadius: radius.card,
  },
  head: {
    minHeight: 0,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.sm + 1,
    borderRadius: 0,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  counter: { flexShrink: 0 },
});
