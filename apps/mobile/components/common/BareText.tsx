import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';
import type { AriaProp } from './View';

export type SpanProps = Pick<TextProps, 'children' | 'style' | 'testID'>;

export type BareTextProps = Pick<
  TextProps,
  | AriaProp
  | 'allowFontScaling'
  | 'children'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'selectable'
  | 'style'
>;

/** What `Text` gives the theme's type and colour to. */
export const BareText: ComponentType<BareTextProps> = Text;

/** Words inside a `Text` that differ from the rest. */
export const Span: ComponentType<SpanProps> = Text;
