import { space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { SettingsCard } from '../common/SettingsCard';
import { Text } from '../common/Text';

interface PassageProps {
  icon: LucideIconData;
  color?: ColorName;
  title: string;
  text: string;
}

export function Passage({ text, ...head }: PassageProps) {
  return (
    <SettingsCard {...head}>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({ text: { padding: space.lg } });
