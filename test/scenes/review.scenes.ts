import { openWithKey } from '../browser/assistant';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

const handleTwo: Scene['reach'] = async ({ page, t }) => {
  await button(page, `${t('review.actions.KEEP')}, Send the revised offer`).click();
  await button(page, `${t('review.actions.ARCHIVE')}, Call supplier`).click();
};

export default [
  {
    name: 'review-notes',
    async reach({ page, account, t }) {
      await openWithKey(page, account, '/review');
      await button(page, `${t('assistant.approve')}, Call supplier`).waitFor();
    },
  },
  { name: 'review-handled', path: '/review', reach: handleTwo },
  {
    name: 'review-summary',
    path: '/review',
    async reach(stage) {
      await handleTwo(stage);
      await button(stage.page, stage.t('review.stop')).click();
    },
  },
  { name: 'review-empty', path: '/review', sample: false },
] satisfies Scene[];
