import { tint } from '@fourmost/theme';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../../hooks/useTheme';
import type { TouchableProps } from './touchableProps';

/** The base of everything that can be pressed. */
export function Touchable({ label, role = 'button', onPress, children, ...rest }: TouchableProps) {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      rippleColor={tint(colors.text, 0.1)}
      onPress={() => onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
