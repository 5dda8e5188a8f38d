import { FlexWidget } from 'react-native-android-widget';
import { Frame, FRAME_HEIGHT, Notice } from './Frame';
import { GAP, SHARE_OF_COLUMN, SHARE_OF_ROW, type WidgetProps } from './parts';
import { linesIn, QuadrantTile } from './QuadrantTile';

/** All four quadrants: their counts, and as many titles as the widget has room for. */
export function MatrixWidget(props: WidgetProps) {
  const { snapshot, colors, room } = props;
  if (snapshot.notice) return <Notice {...props} notice={snapshot.notice} />;

  const lines = room.isWide ? linesIn((room.height - FRAME_HEIGHT - GAP) / 2) : 0;
  return (
    <Frame {...props}>
      <FlexWidget style={{ ...SHARE_OF_COLUMN, flexGap: GAP }}>
        {[0, 2].map((first) => (
          <FlexWidget
            key={first}
            style={{ ...SHARE_OF_COLUMN, flexDirection: 'row', flexGap: GAP }}
          >
            {snapshot.quadrants.slice(first, first + 2).map((quadrant) => (
              <QuadrantTile
                key={quadrant.id}
                quadrant={quadrant}
                colors={colors}
                lines={lines}
                isNarrow={!room.isWide}
                style={{ ...SHARE_OF_ROW, height: 'match_parent' }}
              />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
    </Frame>
  );
}
