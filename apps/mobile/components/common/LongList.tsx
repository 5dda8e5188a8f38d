import { space } from '@fourmost/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from './Card';
import { Section } from './Section';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface LongListProps<T> extends Omit<VirtualListProps<T>, 'renderItem' | 'contentStyle'> {
  renderRow(item: T): ReactElement;
  /** Neighbours with the same heading share a card under it. */
  headingOf?(item: T): string;
}

/** Rows in cards, of which only those in sight are drawn. For a `Screen` with `scrolls={false}`. */
export function LongList<T extends { id: string }>({
  items,
  renderRow,
  headingOf,
  ...list
}: LongListProps<T>) {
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
    <VirtualList
      {...list}
      items={items}
      renderItem={renderItem}
      contentStyle={headingOf ? styles.headed : styles.plain}
    />
  );
}

const styles = StyleSheet.create({
  plain: { padding: space.lg },
  headed: { padding: space.lg, paddingTop: 0 },
});
