import type { ComponentType } from 'react';
import { ScrollView as NativeScrollView, type ScrollViewProps as NativeProps } from 'react-native';

export type ScrollViewProps = Pick<
  NativeProps,
  | 'alwaysBounceVertical'
  | 'children'
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'role'
  | 'showsVerticalScrollIndicator'
  | 'style'
  | 'tabIndex'
>;

/** Scrolls up and down. To measure or steer it in a browser, take React Native's own. */
export const ScrollView: ComponentType<ScrollViewProps> = NativeScrollView;
