import type { Color } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { createElement, type ReactElement } from 'react';
import { svgElement } from './svgElement';

const PEN = {
  viewBox: '0 0 24 24',
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  // No icon leaves its box, and a browser paints whatever it clips apart.
  style: { flexShrink: 0, overflow: 'visible' },
  'aria-hidden': true,
};

/** Its paths become one, which halves the elements of a row. `M0 0` gives each its own origin. */
function shapesOf({ node }: LucideIconData) {
  const paths = node.filter(([tag]) => tag === 'path').map(([, { d }]) => `M0 0${d}`);
  return [
    createElement(svgElement('path'), { key: 'paths', d: paths.join('') }),
    ...node
      .filter(([tag]) => tag !== 'path')
      .map(([tag, attributes]) => createElement(svgElement(tag), attributes)),
  ];
}

const known = new Map<LucideIconData, ReactElement[]>();

export function drawIcon(icon: LucideIconData, size: number, color: Color) {
  if (!known.has(icon)) known.set(icon, shapesOf(icon));
  const frame = { ...PEN, width: size, height: size, stroke: color, color };
  return createElement(svgElement('svg'), frame, known.get(icon));
}
