import { foldInPlace } from './fold';

export interface NamedProject {
  id: string;
  name: string;
}

const TAG = /(?<!\S)#(?=[^\s#])/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** How far `typed` spells out `name`, in whole words, whatever stands between them. */
function spelled(typed: string, name: string) {
  const words = foldInPlace(name).match(WORD) ?? [];
  const starts = words.map((_, index) => words.slice(0, index + 1).join(''));
  const whole = words.join('');
  let letters = '';
  let reach = { length: 0, isWhole: false };
  for (const word of typed.matchAll(WORD)) {
    letters += word[0];
    if (!whole.startsWith(letters)) break;
    if (!starts.includes(letters)) continue;
    reach = { length: word.index + word[0].length, isWhole: letters === whole };
  }
  // A name may end in a bracket or an emoji, which then belongs to the tag.
  if (reach.isWhole && typed.startsWith(foldInPlace(name)))
    return { ...reach, length: name.length };
  // "#12" is a ticket, not the start of "12 Main Street".
  return reach.isWhole || /\D/.test(typed.slice(0, reach.length)) ? reach : { ...reach, length: 0 };
}

/** The first `#tag` in folded `text` that is a project's name, or the first words of just one. */
export function findProject(text: string, projects: readonly NamedProject[]) {
  for (const { index: start } of text.matchAll(TAG)) {
    const reaches = projects.map(({ id, name }) => ({
      id,
      ...spelled(text.slice(start + 1), name),
    }));
    const length = Math.max(1, ...reaches.map((reach) => reach.length));
    const furthest = reaches.filter((reach) => reach.length === length);
    const [project, rival] =
      furthest.length > 1 ? furthest.filter(({ isWhole }) => isWhole) : furthest;
    if (project && !rival) return { start, end: start + 1 + length, projectId: project.id };
  }
  return undefined;
}
