import { radius, size, space } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { Children, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

const INKS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'text',
  text: 'primary',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: LucideIconData;
  /** Tells apart several buttons with one label, for screen readers: "Approve, Call supplier". */
  about?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  about,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isCramped } = useLayout();
  const ink = INKS[variant];
  return (
    <Touchable
      label={about ? `${label}, ${about}` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        styles[variant],
        isCramped && styles.tight,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <Spinner aria-hidden size={18} color={colors[ink]} />
      ) : (
        icon && !isCramped && <Icon icon={icon} size={18} color={ink} />
      )}
      <Text
        variant={variant === 'text' || isCramped ? 'bodyStrong' : 'cardTitle'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or one above the other when their words need it. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  return (
    <View style={[styles.group, !isCramped && styles.row]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: size.touch },
  disabled: { opacity: 0.45 },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, minWidth: 0 },
  group: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
}));
