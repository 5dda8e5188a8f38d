import { button } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  ...['quadrants', 'limits', 'review'].map((page, turns): Scene => ({
    name: `about-welcome-${page}`,
    path: '/welcome',
    sample: false,
    async reach({ page, t }) {
      for (let turn = 0; turn < turns; turn++) await button(page, t('onboarding.next')).click();
    },
  })),
  { name: 'about-app', path: '/about', sample: false },
  { name: 'about-privacy', path: '/privacy', signedOut: true },
  { name: 'about-terms', path: '/terms', signedOut: true },
  { name: 'about-deletion', path: '/delete-account', signedOut: true },
  { name: 'about-not-found', path: '/no/such/page', sample: false },
] satisfies Scene[];
