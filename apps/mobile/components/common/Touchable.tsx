import { tint } from '@fourmost/theme';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from '../../hooks/useTheme';
import { keyPressProps } from './keyPressProps';

export interface TouchableProps extends Omit<
  TouchableRippleProps,
  'children' | 'style' | 'onPress'
> {
  /** The accessible name. It starts with the visible text, if there is any. */
  label: string;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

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
      {...keyPressProps(role, onPress)}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
