import type { Color, ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { createElement, memo } from 'react';
import { useColors } from '../../hooks/useTheme';
import { svgElement } from './svgElement';

const PEN = {
  viewBox: '0 0 24 24',
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  style: { flexShrink: 0 },
  'aria-hidden': true,
};

export const drawIcon = ({ node }: LucideIconData, size: number, stroke: Color) =>
  createElement(
    svgElement('svg'),
    { ...PEN, width: size, height: size, stroke, color: stroke },
    node.map(([tag, attributes]) => createElement(svgElement(tag), attributes)),
  );

interface IconProps {
  icon: LucideIconData;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ icon, size = 20, color = 'muted' }: IconProps) {
  return drawIcon(icon, size, useColors()[color]);
});
