import { radius, size, space, tint, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface ChipProps {
  label: string;
  icon?: LucideIconData;
  trailingIcon?: LucideIconData;
  color?: ColorName;
  onPress?(): void;
  /** Follows the label for screen readers: what pressing does, or what it is done to. */
  about?: string;
  /** Makes it a choice, drawn plain until chosen. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  trailingIcon,
  color = 'primary',
  onPress,
  about,
  selected,
  role = 'radio',
}: ChipProps) {
  const colors = useColors();
  const ink = selected === false ? 'muted' : color;
  const isChoice = selected !== undefined;
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: selected === false ? colors.card : tint(colors[color]) },
        isChoice && [styles.choice, { borderColor: selected ? colors[color] : colors.divider }],
      ]}
    >
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant={isChoice ? 'row' : 'label'} color={ink} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={ink} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      label={about ? `${label}, ${about}` : label}
      onPress={onPress}
      style={styles.target}
      {...(isChoice && { role, 'aria-checked': selected })}
    >
      {pill}
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  choice: { minHeight: 36, paddingHorizontal: space.md, borderWidth: 2 },
  label: { flexShrink: 1 },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});
