import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface AboutParams {
  Welcome: undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
  AccountDeletion: undefined;
  NotFound: undefined;
}

export const aboutRoutes: Routes<AboutParams> = {
  Welcome: { path: 'welcome', screen: onDemand(() => import('../../screens/about/WelcomeScreen')) },
  About: {
    path: 'about',
    screen: onDemand(() => import('../../screens/about/AboutScreen')),
    isPanel: true,
  },
  Privacy: {
    path: 'privacy',
    screen: onDemand(() => import('../../screens/about/PrivacyScreen')),
    audience: 'everyone',
  },
  Terms: {
    path: 'terms',
    screen: onDemand(() => import('../../screens/about/TermsScreen')),
    audience: 'everyone',
  },
  AccountDeletion: {
    path: 'delete-account',
    screen: onDemand(() => import('../../screens/about/AccountDeletionScreen')),
    audience: 'everyone',
  },
  NotFound: {
    path: '*',
    screen: onDemand(() => import('../../screens/about/NotFoundScreen')),
    audience: 'everyone',
  },
};
