import { space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RowCard } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { View } from './View';

interface SettingsCardProps {
  icon: LucideIconData;
  color?: ColorName;
  title: string;
  children: ReactNode;
}

/** Rows under a title and a coloured icon. */
export function SettingsCard({ icon, color, title, children }: SettingsCardProps) {
  const { isCramped } = useLayout();
  return (
    <RowCard role="group" aria-label={title}>
      <View style={styles.head}>
        {!isCramped && <IconBadge icon={icon} color={color} size={32} />}
        <Text heading={2} variant="cardTitle" fills>
          {title}
        </Text>
      </View>
      {children}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
});
