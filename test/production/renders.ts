import type { Page } from '@playwright/test';

/** React hangs an element's props on it, and makes new ones each time that its component renders. */
const propsOfRows = (page: Page) =>
  page.evaluateHandle(() =>
    [...document.querySelectorAll('[role=link]')].map(
      (row) => Object.entries(row).find(([key]) => key.startsWith('__reactProps'))![1],
    ),
  );

/** The names of the rows that `act` adds or renders again, on covered screens too. */
export async function rowsRenderedBy(page: Page, act: () => Promise<unknown>) {
  const before = await propsOfRows(page);
  await act();
  return (await propsOfRows(page)).evaluate(
    (now, before) =>
      now.filter((props) => !before.includes(props)).map((props) => props['aria-label']),
    before,
  );
}
