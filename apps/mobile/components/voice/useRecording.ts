import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Recorder, Recording } from '../../services/recorder/recorder';

export const RECORDING_MAX_MS = 60_000;
export const LEVELS_SHOWN = 28;
const TICK_MS = 80;

const SILENT = { elapsedMs: 0, levels: [] as number[] };

export interface RecordingHandlers {
  onRecorded(recording: Recording): void;
  /** The screen went out of sight. The user never chose to send this one. */
  onInterrupted(recording: Recording): void;
}

export function useRecording(recorder: Recorder, { onRecorded, onInterrupted }: RecordingHandlers) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [meter, setMeter] = useState(SILENT);
  const [hasFailed, setFailed] = useState(false);
  /** Set from the press on, since a finger can lift before the microphone has opened. */
  const starting = useRef<Promise<void>>(null);

  function fail() {
    starting.current = null;
    setFailed(true);
  }

  function start() {
    setFailed(false);
    haptics.bump();
    starting.current = recorder.start().then(() => setStartedAt(Date.now()));
    starting.current.catch(fail);
  }

  async function end(handOver: (recording: Recording) => void) {
    const started = starting.current;
    if (!started) return;
    starting.current = null;
    await started.then(recorder.stop).then(handOver, fail);
    setStartedAt(null);
    setMeter(SILENT);
  }

  const stop = () => end(onRecorded);
  const tick = useEffectEvent((elapsedMs: number) => {
    const level = recorder.level();
    setMeter(({ levels }) => ({ elapsedMs, levels: [...levels, level].slice(-LEVELS_SHOWN) }));
    if (elapsedMs >= RECORDING_MAX_MS) void stop();
  });

  const interrupt = useEffectEvent(() => end(onInterrupted));

  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => tick(Date.now() - startedAt), TICK_MS);
    // The microphone is never open while this screen is out of sight.
    const leaves = AppState.addEventListener(
      'change',
      (state) => state === 'background' && interrupt(),
    );
    const stopWatchingFocus = navigation.addListener('blur', () => interrupt());
    return () => {
      clearInterval(timer);
      leaves.remove();
      stopWatchingFocus();
    };
  }, [navigation, startedAt]);

  return {
    ...meter,
    isRecording: startedAt !== null,
    hasFailed,
    stop,
    toggle: () => (starting.current ? stop() : start()),
  };
}
