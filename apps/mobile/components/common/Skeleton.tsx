import { radius, space } from '@fourmost/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { View } from './View';

const LINE_WIDTHS = ['62%', '44%', '70%', '52%'] as const;

/** Stands in for a list that is on its way. */
export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.shape, styles.dot]} />
          <View style={[styles.shape, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: space.xxl, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shape: { height: 12, borderRadius: radius.round, backgroundColor: colors.divider },
  dot: { width: 20, height: 20 },
}));
