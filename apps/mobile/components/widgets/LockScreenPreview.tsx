import type { WidgetSnapshot } from '@fourmost/core/widgets';
import { radius, space } from '@fourmost/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../common/Text';
import { View } from '../common/View';

export function LockScreenPreview({ snapshot }: { snapshot: WidgetSnapshot }) {
  const styles = useStyles();
  return (
    <View style={styles.widget}>
      <Text variant="cardTitle">{snapshot.lockScreen.title}</Text>
      <Text variant="label" numberOfLines={2}>
        {snapshot.lockScreen.message}
      </Text>
      <Text variant="micro" color="muted">
        {snapshot.savedLabel}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  widget: {
    width: '100%',
    maxWidth: 260,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
}));
