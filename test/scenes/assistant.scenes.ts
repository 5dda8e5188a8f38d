import { DEMO_KEYS } from '../../dev/mobile/demoAi';
import { openWithKey } from '../browser/assistant';
import { setOffline } from '../browser/fixtures';
import { button, taskIn, tasksIn } from '../browser/matrix';
import type { Scene } from './scene';

const planDay: Scene['reach'] = async ({ page, account, t }) => {
  await openWithKey(page, account, '/assistant');
  await button(page, t('assistant.starters.plan')).click();
  await button(page, t('assistant.chat.clear')).waitFor();
};

export default [
  {
    name: 'assistant-no-key',
    sample: false,
    path: '/assistant',
    reach: ({ page, t }) => button(page, t('assistant.openSettings')).waitFor(),
  },
  {
    name: 'assistant-start',
    sample: false,
    intents: tasksIn('PLAN', 1),
    async reach({ page, account, t }) {
      await openWithKey(page, account, '/assistant');
      await button(page, t('assistant.starters.split')).waitFor();
    },
  },
  { name: 'assistant-chat', reach: planDay },
  {
    name: 'assistant-failed-offline',
    sample: false,
    intents: [taskIn('DO_NOW', 'Call supplier')],
    async reach(stage) {
      const { page, server, account, t } = stage;
      await planDay(stage);
      await server.apply(account, tasksIn('PLAN', 10));
      await button(page, `${t('assistant.approve')}, Call supplier`).click();
      await page.getByRole('alert').waitFor();
      await setOffline(page, true);
      await page.getByText(t('assistant.offline.message')).waitFor();
    },
  },
  {
    name: 'assistant-sent',
    async reach(stage) {
      await planDay(stage);
      await button(stage.page, stage.t('assistant.sent.title')).click();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'assistant-consent',
    path: '/settings/ai?provider=GEMINI',
    async reach({ page, t }) {
      await page.getByLabel(t('assistant.settings.key')).fill(DEMO_KEYS.accepted);
      await button(page, t('assistant.settings.save')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'assistant-settings',
    async reach({ page, account, t }) {
      await openWithKey(page, account, '/settings/ai');
      await button(page, t('assistant.settings.test')).click();
      await page.getByText(t('assistant.settings.works')).waitFor();
    },
  },
] satisfies Scene[];
