import type { Speech } from '../ai/aiClient';

export interface Recording extends Speech {
  /** Deletes it from the device. */
  discard(): void;
}

export interface Recorder {
  start(): Promise<void>;
  stop(): Promise<Recording>;
  /** From 0 for silence to 1. */
  level(): number;
}

export interface Microphone {
  /** Asks the user, if they have not answered before. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** A hook, because expo-audio ties a recorder to a component. Unmounting drops its recording. */
  useRecorder(): Recorder;
}

export const loadMicrophone = async (): Promise<Microphone> =>
  (await import('./microphone')).microphone;

export type LoadMicrophone = typeof loadMicrophone;
