import { FlexWidget } from 'react-native-android-widget';
import { NEXT_QUADRANT } from './chosenQuadrant';
import { FootButton, Frame, FRAME_HEIGHT, Notice } from './Frame';
import { GAP, SHARE_OF_COLUMN, type WidgetProps } from './parts';
import { linesIn, QuadrantTile } from './QuadrantTile';

/** One quadrant's open tasks, beside the counts of the others. */
export function TasksWidget(props: WidgetProps) {
  const { snapshot, colors, room, chosen } = props;
  if (snapshot.notice) return <Notice {...props} notice={snapshot.notice} />;

  const listed = snapshot.quadrants.find(({ id }) => id === chosen);
  const others = snapshot.quadrants.filter((quadrant) => quadrant !== listed);
  const nextButton = (
    <FootButton
      sign="›"
      colors={colors}
      clickAction={NEXT_QUADRANT}
      accessibilityLabel={snapshot.nextQuadrantLabel}
    />
  );

  return (
    <Frame {...props} button={nextButton}>
      <FlexWidget style={{ ...SHARE_OF_COLUMN, flexDirection: 'row', flexGap: GAP }}>
        {listed && (
          <QuadrantTile
            quadrant={listed}
            colors={colors}
            lines={linesIn(room.height - FRAME_HEIGHT)}
            showsDue={room.isWide}
            style={{ flex: 3, width: 0, height: 'match_parent' }}
          />
        )}
        {room.isWide && (
          <FlexWidget style={{ flex: 2, width: 0, height: 'match_parent', flexGap: GAP }}>
            {others.map((quadrant) => (
              <QuadrantTile
                key={quadrant.id}
                quadrant={quadrant}
                colors={colors}
                style={SHARE_OF_COLUMN}
              />
            ))}
          </FlexWidget>
        )}
      </FlexWidget>
    </Frame>
  );
}
