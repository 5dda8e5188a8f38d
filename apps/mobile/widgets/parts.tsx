import type { Quadrant } from '@fourmost/core';
import type { WidgetSnapshot } from '@fourmost/core/widgets';
import { fonts, type Color, type Palette } from '@fourmost/theme';
import { TextWidget } from 'react-native-android-widget';

// The library calls these components as plain functions: no hooks, fragments or null results.

export interface WidgetProps {
  snapshot: WidgetSnapshot;
  colors: Palette;
  /** The widget's size, measured in normal-sized text. */
  room: { isWide: boolean; height: number };
  chosen: Quadrant;
}

// Android shares out only the space that is left over, so equal shares start from nothing.
export const SHARE_OF_ROW = { flex: 1, width: 0 } as const;
export const SHARE_OF_COLUMN = { flex: 1, height: 0, width: 'match_parent' } as const;
export const ROW = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
export const GAP = 6;

export const opening = (uri: string, ...spoken: (string | null)[]) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel: spoken.filter(Boolean).join(', '),
});

interface LabelProps {
  text: string;
  color: Color;
  size?: number;
  weight?: keyof typeof fonts;
  lines?: number;
}

export function Label({ text, color, size = 12, weight = 'medium', lines = 1 }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ color, fontSize: size, fontFamily: fonts[weight] }}
    />
  );
}
