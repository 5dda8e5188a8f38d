import { radius, tint, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { View } from './View';

export function TintedCircle({
  size,
  color,
  children,
}: {
  size: number;
  color: ColorName;
  children: ReactNode;
}) {
  const backgroundColor = tint(useColors()[color]);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconBadgeProps {
  icon: LucideIconData;
  size?: number;
  color?: ColorName;
}

export function IconBadge({ icon, size = 36, color = 'primary' }: IconBadgeProps) {
  return (
    <TintedCircle size={size} color={color}>
      <Icon icon={icon} size={Math.round(size * 0.47)} color={color} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
