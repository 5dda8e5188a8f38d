import { space } from '@fourmost/theme';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { SHORTCUTS } from '../../navigation/shortcuts';
import { Text } from './Text';
import { View } from './View';

/** Each of a browser's shortcut keys, with where it leads. */
export function ShortcutHints() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useAppSelector(({ preferences }) => preferences.shortcuts)) return null;
  return (
    <View role="list" aria-label={t('common.shortcuts')} style={styles.hints}>
      {SHORTCUTS.map(({ key, label }) => (
        <View key={key} role="listitem" style={styles.hint}>
          <Text variant="label" centered style={styles.key}>
            {key.toUpperCase()}
          </Text>
          <Text variant="caption" color="muted">
            {t(label)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hints: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: 2 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  key: {
    minWidth: 22,
    paddingVertical: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    borderRadius: 5,
  },
}));
