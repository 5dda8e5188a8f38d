import type { ComponentProps } from 'react';
import { domStyle } from './domStyle';
import type { ViewProps } from './View';

export function View({ style, accessible, ...rest }: ViewProps) {
  'use no memo';
  return <div {...(rest as ComponentProps<'div'>)} {...domStyle('view', style)} />;
}
