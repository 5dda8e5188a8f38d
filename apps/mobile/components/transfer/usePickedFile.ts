import { FileRefusal, checkFile, openFile, type Source } from '@fourmost/core/import';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';

type Picked =
  | { stage: 'none' | 'reading' | 'confirmed' }
  | { stage: 'open'; source: Source }
  /** Without a refusal the device could not read it. With a source the user can name its columns. */
  | { stage: 'refused'; refusal?: FileRefusal; source?: Source };

export function usePickedFile() {
  const { files } = useServices();
  const [picked, setPicked] = useState<Picked>({ stage: 'none' });

  async function pick() {
    try {
      const file = await files.pick();
      if (!file) return;
      checkFile(file);
      setPicked({ stage: 'reading' });
      const source = openFile(file.name, await file.read());
      setPicked(
        source.format === 'sheet' && !source.isSure
          ? { stage: 'refused', refusal: new FileRefusal('noColumns'), source }
          : { stage: 'open', source },
      );
    } catch (thrown) {
      setPicked({ stage: 'refused', refusal: thrown instanceof FileRefusal ? thrown : undefined });
    }
  }

  return { picked, setPicked, pick };
}
