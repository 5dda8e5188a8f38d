import type { KeyboardEvent, SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { TouchableProps } from './touchableProps';

/** The page's style sheet draws hover and press on this mark, so neither costs a render. */
const MARK = { touchable: '' };

/** A browser already knows what a press is, which makes this far lighter than a ripple. */
export function Touchable({ label, role = 'button', onPress, disabled, ...rest }: TouchableProps) {
  function onClick(event: SyntheticEvent) {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  /** Only a button answers keys by itself. A link takes Enter, and the other roles Space too. */
  function onKeyDown(event: KeyboardEvent) {
    const isItsKey = event.key === 'Enter' || (event.key === ' ' && role !== 'link');
    if (role === 'button' || !isItsKey || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  }

  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...{ dataSet: MARK, onClick, onKeyDown }}
      {...rest}
    />
  );
}
