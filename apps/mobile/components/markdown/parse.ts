import {
  MarkdownIt,
  stringToTokens,
  tokensToAST,
  type ASTNode,
} from 'react-native-markdown-display';

export const markdownIt = MarkdownIt({ html: false, linkify: true, maxNesting: 20 });
// Any other link stays the text that it was typed as.
markdownIt.validateLink = (url: string) => /^(https?:\/\/|mailto:|tel:)/i.test(url);
// Or "notes.md" would link to a site in Moldova.
markdownIt.linkify.set({ fuzzyLink: false });

/** In nodes. About two screens of ordinary text. */
const PAGE_WEIGHT = 150;
const ITEMS_PER_RUN = 40;

const weightOf = (node: ASTNode): number =>
  node.children.reduce((sum, child) => sum + weightOf(child), 1);

/** A long list as several short ones. Items keep their `index`, and so their numbers. */
function runsOf(block: ASTNode): ASTNode[] {
  if (!block.type.endsWith('_list')) return [block];
  return Array.from({ length: Math.ceil(block.children.length / ITEMS_PER_RUN) }, (_, run) => ({
    ...block,
    key: `${block.key}_${run}`,
    children: block.children.slice(run * ITEMS_PER_RUN, (run + 1) * ITEMS_PER_RUN),
  }));
}

/** The blocks of a text, in pages that are each quick to draw. */
export function pagesOf(text: string) {
  const pages: ASTNode[][] = [];
  let weight = Infinity;
  for (const block of tokensToAST(stringToTokens(text, markdownIt)).flatMap(runsOf)) {
    if (weight >= PAGE_WEIGHT) {
      pages.push([]);
      weight = 0;
    }
    pages.at(-1)?.push(block);
    weight += weightOf(block);
  }
  return pages;
}
