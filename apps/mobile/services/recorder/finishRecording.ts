import type { AudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import type { Recording } from './recorder';

export async function finishRecording(recorder: AudioRecorder): Promise<Recording> {
  // Read first, because the recorder may have been released by the time that it has stopped.
  const { uri } = recorder;
  await recorder.stop();
  if (!uri) throw new Error('The recorder made no file.');
  const file = new File(uri);
  return {
    file,
    mimeType: 'audio/m4a',
    base64: () => file.base64(),
    discard() {
      if (file.exists) file.delete();
    },
  };
}
