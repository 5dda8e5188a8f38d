import type { ComponentProps } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { BareTextProps, SpanProps } from './BareText';
import { domStyle } from './domStyle';

const clamps: TextStyle[] = [];

const clampTo = (lines: number) =>
  (clamps[lines] ??= StyleSheet.create({
    clamp: {
      maxWidth: '100%',
      textOverflow: 'ellipsis',
      ...(lines === 1
        ? { overflow: 'hidden', whiteSpace: 'nowrap' }
        : {
            overflow: 'clip',
            display: '-webkit-box',
            WebkitBoxOrient: 'vertical',
            WebkitLineClamp: lines,
          }),
    } as TextStyle,
  }).clamp);

/** Not memoised: the cache would cost more than the drawing. */
export function BareText({
  style,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: BareTextProps) {
  'use no memo';
  const all = [numberOfLines && clampTo(numberOfLines), style, selectable && styles.selectable];
  return <div dir="auto" {...(rest as ComponentProps<'div'>)} {...domStyle('text', all)} />;
}

export function Span({ style, testID, children }: SpanProps) {
  return (
    <span data-testid={testID} {...domStyle('span', style)}>
      {children}
    </span>
  );
}

const styles = StyleSheet.create({ selectable: { userSelect: 'text' } });
