import { BRAND } from '@fourmost/theme';
import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Rect } from 'react-native-svg';

const CORNERS = [
  [24, 24],
  [55, 24],
  [24, 55],
  [55, 55],
] as const;

/** The app's icon: four quadrants, the first one filled. */
export function BrandMark({ size }: { size: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    >
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        stroke={BRAND.onGradient}
        strokeWidth={4}
      >
        {CORNERS.map(([x, y], index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={21}
            height={21}
            rx={5.5}
            fill={index === 0 ? BRAND.onGradient : 'none'}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
