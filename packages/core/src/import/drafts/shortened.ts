import { fitsLength } from '../../schemas/fields';
import type { Skip } from '../reading';

const EXCERPT = 80;

/** `text` within `max` characters. A cut is marked in the text and added to `skipped`. */
export function shortened(text: string, max: number, row: number, skipped: Skip[]) {
  if (fitsLength(text, max)) return text;
  skipped.push({ row, reason: 'tooLong', text: `${text.slice(0, EXCERPT)}…` });
  return `${text.slice(0, max - 1)}…`;
}
