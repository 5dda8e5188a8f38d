import { size, space } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface ActionBarProps {
  actions: { icon: LucideIconData; label: string; onPress(): void }[];
  /** What they act on, for screen readers. */
  about?: string;
  disabled?: boolean;
}

/** Several equal actions, each an icon over its name. Long names go on to a second line. */
export function ActionBar({ actions, about, disabled }: ActionBarProps) {
  return (
    <View style={[styles.bar, disabled && styles.disabled]}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          label={about ? `${label}, ${about}` : label}
          disabled={disabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon icon={icon} color="primary" />
          <Text variant="tab">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  disabled: { opacity: 0.45 },
});
