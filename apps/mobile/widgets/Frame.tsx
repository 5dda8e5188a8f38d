import type { WidgetNotice } from '@fourmost/core/widgets';
import { radius, size, space, type Palette } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget';
import { Label, opening, ROW, SHARE_OF_ROW, type WidgetProps } from './parts';

const FOOT_HEIGHT = 32;
/** What the frame takes of a widget's height. */
export const FRAME_HEIGHT = space.sm + FOOT_HEIGHT;

const ground = (colors: Palette) =>
  ({
    width: 'match_parent',
    height: 'match_parent',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  }) as const;

type FootButtonProps = ClickActionProps & { sign: string; colors: Palette };

export function FootButton({ sign, colors, ...action }: FootButtonProps) {
  return (
    <FlexWidget
      {...action}
      style={{
        width: size.touch,
        height: FOOT_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Label text={sign} color={colors.primary} size={20} />
    </FlexWidget>
  );
}

/** A home-screen widget's ground, with the time of saving and its buttons at the foot. */
export function Frame({
  snapshot: { savedLabel, savedShort, addTask },
  colors,
  room: { isWide },
  button,
  children,
}: WidgetProps & { button?: ReactNode; children: ReactNode }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={savedLabel}
      style={{ ...ground(colors), padding: space.sm, paddingBottom: 0 }}
    >
      {children}
      <FlexWidget style={{ ...ROW, height: FOOT_HEIGHT, paddingLeft: space.sm }}>
        <FlexWidget style={SHARE_OF_ROW}>
          <Label text={isWide ? savedLabel : savedShort} color={colors.muted} size={11} />
        </FlexWidget>
        {button}
        {isWide && (
          <FootButton sign="+" colors={colors} {...opening(addTask.link, addTask.label)} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

/** A whole widget that says one thing and opens one link. */
export function Notice({
  notice: { title, message, link },
  snapshot: { savedLabel },
  colors,
  room,
}: WidgetProps & { notice: WidgetNotice }) {
  return (
    <FlexWidget
      {...opening(link, title, message, savedLabel)}
      style={{ ...ground(colors), justifyContent: 'center', paddingHorizontal: space.lg }}
    >
      <Label text={title} color={colors.text} size={15} weight="semibold" />
      <Label text={message} color={colors.text} lines={room.height >= 110 ? 3 : 1} />
      <Label text={savedLabel} color={colors.muted} size={11} />
    </FlexWidget>
  );
}
