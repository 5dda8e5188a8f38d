import { size, space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { useIsSettled } from './useIsSettled';

interface VerdictProps {
  icon: LucideIconData;
  color: ColorName;
  text: string;
  about?: string;
  onUndo?(): void;
}

/** What was decided, where a card's buttons were. It is as high as they, so that no card jumps. */
export function Verdict({ icon, color, text, about, onUndo }: VerdictProps) {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  return (
    <View role="status" style={styles.verdict}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.text}>
        {text}
      </Text>
      {isSettled && onUndo && (
        <Button variant="text" label={t('common.undo')} about={about} onPress={onUndo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
