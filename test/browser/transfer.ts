import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './matrix';

/** Answers the file picker that the button named `label` opens. */
export async function pickFile(page: Page, label: string, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function download(page: Page, label: string) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const file = await started;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
