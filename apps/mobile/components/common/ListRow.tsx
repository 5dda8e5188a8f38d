import { size, space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  /** Shown at the end, as a setting's present value. */
  value?: string | null;
  icon?: LucideIconData;
  /** Colours the icon and the title. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const nameOf = ({ title, subtitle, value }: RowProps) =>
  [title, subtitle, value].filter(Boolean).join(', ');

function RowContent({ title, subtitle, value, icon, color, leading, trailing }: RowProps) {
  // Where a long word needs the whole row, decoration gives way.
  const { isCramped } = useLayout();
  return (
    <>
      {leading}
      {icon && !isCramped && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={subtitle ? 'bodyMedium' : 'body'} color={color}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="muted" numberOfLines={2} style={styles.titles}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
}

/** With `onPress` it ends in a chevron, unless `trailing` says otherwise. */
export function ListRow({ onPress, ...row }: RowProps & { onPress?(): void }) {
  const { isCramped } = useLayout();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...row} />
      </View>
    );
  return (
    <Touchable label={nameOf(row)} onPress={onPress} style={styles.row}>
      <RowContent trailing={!isCramped && <Icon icon={ChevronRight} size={18} />} {...row} />
    </Touchable>
  );
}

/** One of several choices. The chosen one has a tick. */
export function OptionRow({
  selected,
  onPress,
  ...row
}: RowProps & { selected: boolean; onPress(): void }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={nameOf(row)}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent
        {...row}
        color={selected ? 'primary' : row.color}
        trailing={selected && <Icon icon={Check} color="primary" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  texts: {
    flex: 1,
    // Room for a long word. What follows moves to a line of its own first.
    minWidth: 112,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  titles: { flexShrink: 1 },
});
