import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Enough for the field's error and the button that follows it. */
const ROOM_BELOW = 96;

/**
 * The props with which a `ScrollView` brings the focused field back into sight when the keyboard
 * takes part of its height. iOS does not do that for a field of several lines.
 */
export function useFieldInSight(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const shown = useRef({ top: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < shown.current.height;
    shown.current.height = layout.height;
    if (!hasShrunk) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > shown.current.top) ref.current?.scrollTo({ y });
      },
    );
  }

  return {
    ref,
    innerViewRef: content,
    onLayout,
    onScroll: ({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y),
  };
}
