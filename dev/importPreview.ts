import {
  FileRefusal,
  atOnce,
  checkFile,
  openFile,
  planImport,
  readSource,
} from '@fourmost/core/import';
import { createInstance } from 'i18next';
import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import transfer from '../apps/mobile/locales/en/transfer.json';
import { NEW_ACCOUNT, describePlan } from './describePlan';

const USAGE = 'Usage: npm run --silent import:preview -- FILE [--day-first | --month-first]';

function preview() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'day-first': { type: 'boolean' }, 'month-first': { type: 'boolean' } },
  });
  if (!positionals[0] || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const name = basename(path);
  checkFile({ name, size: statSync(path).size });
  const source = openFile(name, readFileSync(path));
  if (source.format === 'sheet' && !source.isSure) throw new FileRefusal('noColumns');

  const dateOrder = values['day-first']
    ? 'dayFirst'
    : values['month-first']
      ? 'monthFirst'
      : undefined;
  const reading = atOnce(readSource(source, { now: Date.now(), dateOrder }));
  if (reading.dateQuestion && !dateOrder) {
    const { row, text, dayFirst, monthFirst } = reading.dateQuestion;
    throw new Error(
      `The day and month of "${text}" in row ${row} are ambiguous. ` +
        `Add --day-first for ${dayFirst}, or --month-first for ${monthFirst}.`,
    );
  }
  return describePlan(planImport(reading, NEW_ACCOUNT));
}

function causeOf(thrown: unknown) {
  if (!(thrown instanceof FileRefusal)) return (thrown as Error).message;
  const i18n = createInstance();
  void i18n.init({ lng: 'en', resources: { en: { translation: { transfer } } } });
  return i18n.t(`transfer.refusals.${thrown.reason}`, thrown.details);
}

try {
  process.stdout.write(`${JSON.stringify(preview(), null, 2)}\n`);
} catch (thrown) {
  process.stderr.write(`${causeOf(thrown)}\n`);
  process.exitCode = 1;
}
