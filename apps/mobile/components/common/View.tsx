import type { ComponentType, Ref } from 'react';
import { View as NativeView, type ViewProps as NativeViewProps } from 'react-native';

export type AriaProp = 'role' | Extract<keyof NativeViewProps, `aria-${string}`>;

export type ViewProps = Pick<
  NativeViewProps,
  AriaProp | 'accessible' | 'children' | 'style' | 'tabIndex'
>;

/**
 * A box that is neither measured nor touched, which in a browser lets it be a bare element. For
 * those two, take React Native's own. To hold an absolute child, or to lie over an absolute
 * sibling, it needs `position: 'relative'`: a browser paints each positioned box apart.
 */
export const View: ComponentType<ViewProps & { ref?: Ref<NativeView> }> = NativeView;
