import { space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { Text } from '../common/Text';

interface StatCardProps {
  icon: LucideIconData;
  color: ColorName;
  value: number;
  label: string;
}

export function StatCard({ icon, color, value, label }: StatCardProps) {
  return (
    <Card accessible style={styles.card}>
      <IconBadge icon={icon} color={color} size={32} />
      <Text variant="display">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 130, gap: space.xs } });
