import { DEMO_KEYS } from '../../dev/mobile/demoAi';
import { openWithKey } from '../browser/assistant';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

type Stage = Parameters<NonNullable<Scene['reach']>>[0];

async function holdForASecond({ page, account, t }: Stage, secret?: string) {
  await page.context().grantPermissions(['microphone']);
  await openWithKey(page, account, '/voice', { secret });
  await button(page, t('voice.hold')).hover();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasText: /^0:(?!00)/ })
    .waitFor();
}

export default [
  { name: 'voice-recording', reach: holdForASecond },
  {
    name: 'voice-proposal',
    async reach(stage) {
      await holdForASecond(stage);
      await stage.page.mouse.up();
      await button(stage.page, stage.t('assistant.approveAll')).waitFor();
    },
  },
  {
    name: 'voice-kept',
    async reach(stage) {
      await holdForASecond(stage, DEMO_KEYS.rejected);
      await stage.page.mouse.up();
      await button(stage.page.getByRole('dialog'), stage.t('common.cancel')).click();
    },
  },
  {
    name: 'voice-denied',
    async reach({ page, account, t }) {
      await page.context().grantPermissions([]);
      await openWithKey(page, account, '/voice');
      await page.getByText(t('voice.denied.title')).waitFor();
    },
  },
  {
    name: 'voice-typed',
    async reach({ page, account, t }) {
      await openWithKey(page, account, '/voice', { provider: 'ANTHROPIC' });
      await button(page, t('voice.propose')).waitFor();
    },
  },
] satisfies Scene[];
