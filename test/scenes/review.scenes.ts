import { openWithKey } from '../browser/assistant';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

const keepOne: Scene['reach'] = async ({ page, t }) => {
  await button(page, `${t('review.actions.KEEP')}, Send the revised offer`).click();
  await button(page, `${t('common.undo')}, Send the revised offer`).waitFor();
};

export default [
  {
    name: 'review-notes',
    async reach(stage) {
      const { page, account, t } = stage;
      await openWithKey(page, account, '/review');
      await button(page, `${t('assistant.approve')}, Call supplier`).waitFor();
      await keepOne(stage);
    },
  },
  {
    name: 'review-summary',
    path: '/review',
    async reach(stage) {
      await keepOne(stage);
      await button(stage.page, stage.t('review.stop')).click();
      await button(stage.page, stage.t('common.done')).click({ trial: true });
    },
  },
] satisfies Scene[];
