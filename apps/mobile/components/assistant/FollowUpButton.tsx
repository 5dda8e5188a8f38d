import type { ComponentProps } from 'react';
import { Button } from '../common/Button';
import { useIsSettled } from './useIsSettled';

/** Takes the place of a button that was just pressed, so a double tap must not reach it. */
export function FollowUpButton(button: ComponentProps<typeof Button>) {
  return <Button {...button} disabled={!useIsSettled()} />;
}
