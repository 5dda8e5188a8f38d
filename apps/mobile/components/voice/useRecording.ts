import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Recorder, Recording } from '../../services/recorder/recorder';

export const RECORDING_MAX_MS = 60_000;
export const LEVELS_SHOWN = 28;
const TICK_MS = 80;

const SILENT = { elapsedMs: 0, levels: [] as number[] };

export function useRecording(recorder: Recorder, onRecorded: (recording: Recording) => void) {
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

  async function stop() {
    const started = starting.current;
    if (!started) return;
    starting.current = null;
    await started.then(recorder.stop).then(onRecorded, fail);
    setStartedAt(null);
    setMeter(SILENT);
  }

  const tick = useEffectEvent((elapsedMs: number) => {
    const level = recorder.level();
    setMeter(({ levels }) => ({ elapsedMs, levels: [...levels, level].slice(-LEVELS_SHOWN) }));
    if (elapsedMs >= RECORDING_MAX_MS) void stop();
  });

  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => tick(Date.now() - startedAt), TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  return {
    ...meter,
    isRecording: startedAt !== null,
    hasFailed,
    stop,
    toggle: () => (starting.current ? stop() : start()),
  };
}
