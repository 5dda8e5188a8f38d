import { space } from '@fourmost/theme';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CardSlice } from './Card';
import { Section } from './Section';

/** In points. FlashList's default in a browser is twice this. */
const DRAWN_AHEAD = 250;

interface LongListProps<T> extends Pick<
  FlashListProps<T>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  items: readonly T[];
  renderRow(item: T): ReactElement;
  /** Neighbours with the same heading share a card under it. */
  headingOf?(item: T): string;
  /** What the items were found by. A new one goes back to the top. */
  query?: unknown;
}

/** Rows in cards, of which only those in sight are drawn. For a `Screen` with `scrolls={false}`. */
export function LongList<T extends { id: string }>({
  items,
  renderRow,
  headingOf,
  query,
  ...list
}: LongListProps<T>) {
  const scroller = useRef<FlashListRef<T>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item, index }: { item: T; index: number }) {
    const heading = headingOf?.(item);
    const joins = (neighbour: T | undefined) => !!neighbour && headingOf?.(neighbour) === heading;
    const isFirst = !joins(items[index - 1]);
    return (
      <>
        {isFirst && !!heading && <Section title={heading} />}
        <CardSlice isFirst={isFirst} isLast={!joins(items[index + 1])}>
          {renderRow(item)}
        </CardSlice>
      </>
    );
  }

  return (
    <FlashList
      {...list}
      ref={scroller}
      data={items}
      drawDistance={DRAWN_AHEAD}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={headingOf ? styles.headed : styles.plain}
    />
  );
}

const styles = StyleSheet.create({
  plain: { padding: space.lg },
  headed: { padding: space.lg, paddingTop: 0 },
});
