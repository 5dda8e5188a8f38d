import { space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { View } from './View';

interface EmptyStateProps {
  icon: LucideIconData;
  color?: ColorName;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}

/** For an empty, failed or offline screen: why, and what to do next. */
export function EmptyState({ icon, color, title, message, action }: EmptyStateProps) {
  const { isCramped } = useLayout();
  return (
    <View style={[styles.state, isCramped && styles.tight]}>
      <IconBadge icon={icon} color={color} size={isCramped ? 44 : 72} />
      <Text
        maxFontSizeMultiplier={1.5}
        heading={2}
        variant={isCramped ? 'cardTitle' : 'dialogTitle'}
        centered
        style={styles.spaced}
      >
        {title}
      </Text>
      <Text maxFontSizeMultiplier={1.5} color="muted" centered>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  tight: { padding: space.xs },
  spaced: { maxWidth: '100%', marginTop: space.md },
  action: { paddingHorizontal: space.xxl },
});
