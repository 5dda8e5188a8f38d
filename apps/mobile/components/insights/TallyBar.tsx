import { QUADRANTS } from '@fourmost/core';
import type { Tally } from '@fourmost/core/insights';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { View } from '../common/View';

/** A bar in parts, always in the quadrants' order and with gaps, so that it reads without colour. */
export function TallyBar({ tally, style }: { tally: Tally; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, style]}>
      {QUADRANTS.filter((quadrant) => tally[quadrant] > 0).map((quadrant) => (
        <View
          key={quadrant}
          style={[styles.part, { flex: tally[quadrant], backgroundColor: colors[quadrant] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2 },
  part: { minWidth: 2, minHeight: 2, borderRadius: 3 },
});
