import type { Quadrant } from '@fourmost/core';
import { tint } from '@fourmost/theme';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { View } from './View';

interface SlotMeterProps {
  quadrant: Quadrant;
  count: number;
  limit: number;
  height?: number;
}

/** "7/10", or just the count where there is no limit. */
export const slotsText = (count: number, limit: number) =>
  Number.isFinite(limit) ? `${count}/${limit}` : `${count}`;

/** One segment per place in a quadrant. Later has no limit, and so only keeps the height. */
export const SlotMeter = memo(function SlotMeter({
  quadrant,
  count,
  limit,
  height = 4,
}: SlotMeterProps) {
  const color = useColors()[quadrant];
  const [taken, free] = [{ backgroundColor: color }, { backgroundColor: tint(color, 0.22) }];
  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: Number.isFinite(limit) ? limit : 0 }, (_, place) => (
        <View key={place} style={[styles.segment, place < count ? taken : free]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, borderRadius: 3 },
});
