import type { ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { memo } from 'react';
import { useColors } from '../../hooks/useTheme';
import { drawIcon } from './drawIcon';

interface IconProps {
  icon: LucideIconData;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ icon, size = 20, color = 'muted' }: IconProps) {
  return drawIcon(icon, size, useColors()[color]);
});
