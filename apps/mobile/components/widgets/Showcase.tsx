import { BRAND, radius, space } from '@fourmost/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface ShowcaseProps {
  kind: 'matrix' | 'tasks' | 'lockScreen';
  children: ReactNode;
}

/** One kind of widget on a wallpaper, under the name that it has in the phone's gallery. */
export function Showcase({ kind, children }: ShowcaseProps) {
  const { t } = useTranslation();
  const name = t(`widgets.kinds.${kind}.name`);
  return (
    <Section title={name}>
      <LinearGradient
        role="group"
        aria-label={name}
        colors={BRAND.gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.wallpaper}
      >
        {children}
      </LinearGradient>
      <Text variant="caption" color="muted">
        {t(`widgets.kinds.${kind}.description`)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.dialog,
  },
});
