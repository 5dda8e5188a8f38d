import { radius, space } from '@fourmost/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import type { ImportRun } from '../../store/slices/importSlice';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { ImportFrame } from './ImportFrame';

export function ImportProgress({ run }: { run: ImportRun }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(run.phase === 'saving' ? 'transfer.import.saving' : 'transfer.import.undoing');
  const percent = Math.round(run.progress * 100);
  useUnloadWarning(true);

  return (
    <ImportFrame>
      <View style={styles.middle}>
        <Text variant="display" color="primary" centered>
          {t('transfer.import.percent', { percent })}
        </Text>
        <View
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
        <Text heading={2} variant="cardTitle" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {run.fileName}
        </Text>
      </View>
    </ImportFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xxl },
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.divider },
  done: { height: space.sm, backgroundColor: colors.primary },
}));
