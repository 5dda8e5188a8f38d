import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function launching(names: string[]) {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
    ],
  };
}

/** The headless shell, where there is one, is the same engine and runs the tests twice as fast. */
export const launchOptions = launching(['chromium-headless-shell', ...NAMES]);

/** The shell cannot grant the microphone. */
export const withMicrophone = launching(NAMES);

export const PHONE = { width: 390, height: 844 };
