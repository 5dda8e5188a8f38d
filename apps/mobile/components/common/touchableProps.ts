import type { ViewProps } from './View';

export interface TouchableProps extends ViewProps {
  /** The accessible name. It starts with the visible text, if there is any. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}
