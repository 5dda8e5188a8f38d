import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { finishRecording } from './finishRecording';
import type { Microphone, Recorder } from './recorder';

/** The low-quality preset records AMR on Android, which no provider takes. */
const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };
const SILENCE_DB = -60;

const stop = (recorder: AudioRecorder) =>
  finishRecording(recorder).finally(() => setAudioModeAsync({ allowsRecording: false }));

const abandon = (recorder: AudioRecorder) =>
  stop(recorder).then(
    (recording) => recording.discard(),
    () => undefined,
  );

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(OPTIONS);
  const isMounted = useRef(false);

  // A layout effect ends before expo-audio releases the recorder.
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (recorder.isRecording) void abandon(recorder);
    };
  }, [recorder]);

  return useMemo(
    () => ({
      async start() {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        recorder.record();
        // Only stopping lets go of a microphone that has been prepared.
        if (!isMounted.current) await abandon(recorder);
      },
      async stop() {
        const recording = await stop(recorder);
        if (isMounted.current) return recording;
        recording.discard();
        throw new Error('The screen was left while the recording ended.');
      },
      level() {
        const { metering = SILENCE_DB } = recorder.getStatus();
        return Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
      },
    }),
    [recorder],
  );
}

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  useRecorder,
};
