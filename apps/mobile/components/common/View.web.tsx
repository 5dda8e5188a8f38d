import type { ComponentProps } from 'react';
import { domStyle } from './domStyle';
import type { ViewProps } from './View';

/** Not memoised: the cache would cost more than the drawing. */
export function View({ style, accessible, ...rest }: ViewProps) {
  'use no memo';
  return <div {...(rest as ComponentProps<'div'>)} {...domStyle('view', style)} />;
}
