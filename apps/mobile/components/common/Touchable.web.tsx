import type { HTMLAttributes, KeyboardEvent, SyntheticEvent } from 'react';
import { domStyle } from './domStyle';
import type { TouchableProps } from './touchableProps';

/** A browser already knows what a press is, which makes this far lighter than a ripple. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps) {
  function onClick(event: SyntheticEvent) {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  /** Only a button answers keys by itself. A link takes Enter, and the other roles Space too. */
  function onKeyDown(event: KeyboardEvent) {
    const isItsKey = event.key === 'Enter' || (event.key === ' ' && role !== 'link');
    if (!isItsKey || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  }

  const control = {
    role,
    'aria-label': label,
    'aria-disabled': disabled || undefined,
    // The page's style sheet draws hover and press on this mark, so neither costs a render.
    'data-touchable': '',
    tabIndex: disabled ? -1 : 0,
    onClick,
    ...(rest as HTMLAttributes<HTMLElement>),
    ...domStyle('view', style),
  };
  return role === 'button' ? (
    <button type="button" disabled={disabled} {...control} />
  ) : (
    <div onKeyDown={onKeyDown} {...control} />
  );
}
