import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

export interface VirtualListProps<T> extends Pick<FlashListProps<T>, 'refreshControl'> {
  items: readonly T[];
  renderItem(place: { item: T; index: number }): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement;
  contentStyle: ViewStyle;
  /** What the items were found by. A new one goes back to the top. */
  query?: unknown;
}

export function VirtualList<T extends { id: string }>({
  items,
  header,
  footer,
  contentStyle,
  query,
  ...list
}: VirtualListProps<T>) {
  const scroller = useRef<FlashListRef<T>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      {...list}
      ref={scroller}
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}
