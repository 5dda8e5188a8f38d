import { radius, space } from '@fourmost/theme';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Microphone } from '../../services/recorder/recorder';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { OutOfReach } from '../assistant/OutOfReach';
import { FailureBanner } from '../common/FailureBanner';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { RecordButton } from './RecordButton';
import {
  LEVELS_SHOWN,
  RECORDING_MAX_MS,
  useRecording,
  type RecordingHandlers,
} from './useRecording';

const BLANK_LINE = '\u00A0';
const BAR = { width: 4, tallest: 56 };

function clockText(ms: number) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RecordPanelProps extends RecordingHandlers {
  microphone: Microphone;
}

export function RecordPanel({ microphone: { useRecorder }, ...handlers }: RecordPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canReach = useAppSelector(selectCanReachAi);
  const recording = useRecording(useRecorder(), handlers);
  const { isRecording, elapsedMs, levels } = recording;
  // A sentence that has been begun may be finished, and is then kept for a retry.
  if (!canReach && !isRecording) return <OutOfReach fillsScreen />;

  return (
    <>
      <FailureBanner message={recording.hasFailed ? t('voice.failed') : null} />
      <View style={styles.stage}>
        <Text heading={2} variant="dialogTitle" centered>
          {t('voice.invitation')}
        </Text>
        <Text color="muted" centered>
          {t('voice.example')}
        </Text>
        <View
          role="meter"
          aria-label={t('voice.level')}
          aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
          style={styles.meter}
        >
          {Array.from({ length: LEVELS_SHOWN }, (_, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                isRecording && styles.live,
                { height: (levels.at(index - LEVELS_SHOWN) ?? 0) * BAR.tallest },
              ]}
            />
          ))}
        </View>
        {/* Its line is always there: in a browser, a shift that scrolls the page ends a hold. */}
        <Text aria-live="polite" variant="bodyStrong" color="primary" numberOfLines={1}>
          {isRecording ? t('voice.listening') : BLANK_LINE}
        </Text>
        <Text role="timer" variant="row" color="muted">
          {`${clockText(elapsedMs)} / ${clockText(RECORDING_MAX_MS)}`}
        </Text>
      </View>
      <View style={styles.controls}>
        <RecordButton
          isRecording={isRecording}
          onToggle={recording.toggle}
          onRelease={recording.stop}
        />
        <Text variant="caption" color="muted" centered>
          {t('voice.hint')}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  controls: { alignItems: 'center', gap: space.md },
  meter: {
    width: '100%',
    maxWidth: 240,
    height: BAR.tallest,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xl,
  },
  bar: {
    width: BAR.width,
    minHeight: BAR.width,
    backgroundColor: colors.border,
    borderRadius: radius.round,
  },
  live: { backgroundColor: colors.primary },
}));
