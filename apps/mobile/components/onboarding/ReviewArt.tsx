import { tint } from '@fourmost/theme';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const CARDS = [
  { quadrant: 'DO_NOW', transform: 'translate(34 44) rotate(-4)', length: 130, isDone: true },
  { quadrant: 'DO_NOW', transform: 'translate(52 102) rotate(2)', length: 96, isDone: true },
  { quadrant: 'PLAN', transform: 'translate(38 176) rotate(-2)', length: 146, isDone: false },
] as const;

/** Three cards, two of them dealt with. */
export function ReviewArt() {
  const colors = useColors();
  return (
    <Svg aria-hidden viewBox="0 0 320 270" width="100%" height={270}>
      <Circle cx={160} cy={135} r={132} fill={tint(colors.primary)} />
      {CARDS.map(({ quadrant, transform, length, isDone }) => (
        <G key={transform} transform={transform}>
          <Rect width={240} height={58} rx={14} fill={colors.card} stroke={colors.border} />
          <Circle
            cx={30}
            cy={29}
            r={12}
            strokeWidth={2}
            stroke={colors[quadrant]}
            fill={isDone ? colors[quadrant] : 'none'}
          />
          {isDone && (
            <Path
              d="M24.5 29l4 4 7-8"
              fill="none"
              stroke={colors.card}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          <Rect x={56} y={18} width={length} height={9} rx={4.5} fill={colors.muted} />
          <Rect x={56} y={34} width={60} height={7} rx={3.5} fill={colors.border} />
        </G>
      ))}
    </Svg>
  );
}
