import type { Scene } from './scene';

const searching =
  (query: string, heading: string): Scene['reach'] =>
  async ({ page, t }) => {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('heading', { name: t(heading) }).waitFor();
  };

export default [
  { name: 'search-results', path: '/search', reach: searching('pri', 'search.kinds.notes') },
  { name: 'search-none', path: '/search', reach: searching('zebra', 'search.none.title') },
] satisfies Scene[];
