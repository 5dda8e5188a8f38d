import type { AudioRecorder } from 'expo-audio';
import type { Recording } from './recorder';

const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export async function finishRecording(recorder: AudioRecorder): Promise<Recording> {
  await recorder.stop();
  const { uri } = recorder;
  if (!uri) throw new Error('The recorder made no sound.');
  const sound = await (await fetch(uri)).blob();
  // Older versions of Safari record MP4 only.
  const format = sound.type.includes('mp4') ? 'm4a' : 'webm';
  const mimeType = `audio/${format}` as const;
  return {
    file: new File([sound], `speech.${format}`, { type: mimeType }),
    mimeType,
    base64: () => base64Of(sound),
    discard: () => URL.revokeObjectURL(uri),
  };
}
