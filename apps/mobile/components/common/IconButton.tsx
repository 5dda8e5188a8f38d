import { radius, size, space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface IconButtonProps {
  icon: LucideIconData;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** As high as a `Button`, to stand beside one. */
  outlined?: boolean;
  /** Shown on the icon when above zero. The label must say it too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color = 'primary',
  outlined,
  count = 0,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        count > 0 && styles.counted,
        outlined && styles.outlined,
        rest.disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={22} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tab" color="onPrimary" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: {
    width: size.touch + space.md,
    height: size.touch + space.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disabled: { opacity: 0.35 },
  counted: { position: 'relative' },
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
