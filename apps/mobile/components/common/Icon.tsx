import type { ColorName } from '@fourmost/theme';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ icon: Drawing, size = 20, color = 'muted' }: IconProps) {
  return <Drawing size={size} color={useColors()[color]} style={styles.icon} aria-hidden />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
