import type { WidgetQuadrant } from '@fourmost/core/widgets';
import { radius, space, tint, type Palette } from '@fourmost/theme';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { GAP, Label, opening, ROW, SHARE_OF_ROW } from './parts';

const HEAD_HEIGHT = 32;
const LINE_HEIGHT = 24;

/** How many lines fit under the head of a tile that is `height` high. */
export const linesIn = (height: number) =>
  Math.max(0, Math.floor((height - HEAD_HEIGHT) / LINE_HEIGHT));

interface TileProps {
  quadrant: WidgetQuadrant;
  colors: Palette;
  style: FlexWidgetStyle;
  lines?: number;
  showsDue?: boolean;
  /** Puts the counter under the name, where they do not fit side by side. */
  isNarrow?: boolean;
}

function Meter({ quadrant: { id, count, limit }, colors }: Omit<TileProps, 'style'>) {
  return (
    <FlexWidget style={{ ...ROW, height: 3, flexGap: 1, marginBottom: 2 }}>
      {Array.from({ length: limit ?? 0 }, (_, place) => (
        <FlexWidget
          key={place}
          style={{
            ...SHARE_OF_ROW,
            height: 3,
            borderRadius: 2,
            backgroundColor: place < count ? colors[id] : tint(colors[id], 0.22),
          }}
        />
      ))}
    </FlexWidget>
  );
}

export function QuadrantTile({
  quadrant,
  colors,
  style,
  lines = 0,
  showsDue,
  isNarrow,
}: TileProps) {
  const { id, name, counter, link, tasks, footnote } = quadrant;
  const count = <Label text={counter} color={colors[id]} weight="semibold" />;
  return (
    <FlexWidget
      {...opening(link, name, counter)}
      style={{
        ...style,
        justifyContent: lines > 0 ? 'flex-start' : 'center',
        paddingHorizontal: space.sm,
        paddingTop: lines > 0 ? space.xs : 0,
        borderRadius: radius.card,
        backgroundColor: tint(colors[id]),
      }}
    >
      <FlexWidget style={ROW}>
        <FlexWidget style={SHARE_OF_ROW}>
          <Label text={name} color={colors[id]} size={isNarrow ? 10 : 12} weight="semibold" />
        </FlexWidget>
        {!isNarrow && count}
      </FlexWidget>
      {isNarrow && count}
      <Meter quadrant={quadrant} colors={colors} />
      {tasks.slice(0, lines).map((task) => (
        <FlexWidget
          key={task.id}
          {...opening(task.link, task.title, task.due)}
          style={{ ...ROW, flexGap: GAP, paddingVertical: 3 }}
        >
          <FlexWidget style={SHARE_OF_ROW}>
            <Label text={task.title} color={colors.text} />
          </FlexWidget>
          {showsDue && task.due && <Label text={task.due} color={colors.muted} size={11} />}
        </FlexWidget>
      ))}
      {footnote && lines > tasks.length && <Label text={footnote} color={colors[id]} size={11} />}
    </FlexWidget>
  );
}
