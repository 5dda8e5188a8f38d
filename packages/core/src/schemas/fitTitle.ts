import { TITLE_MAX, fitsLength } from './fields';

/** Makes outside text a valid title. `overflow` is the whole text when some had to be cut. */
export function fitTitle(text: string, max = TITLE_MAX) {
  const whole = text.replace(/\s+/g, ' ').trim();
  if (fitsLength(whole, max)) return { title: whole, overflow: null };
  const start = [...whole].slice(0, max - 1).join('');
  return { title: `${start.trimEnd()}…`, overflow: whole };
}
