import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

/** Why a code is mailed. All three prove the address the same way. */
export type CodePurpose = 'create' | 'link' | 'reset';

export interface AccountParams {
  SignIn: undefined;
  RequestCode: { purpose: CodePurpose };
  ChangePassword: undefined;
  Devices: undefined;
}

export const accountRoutes: Routes<AccountParams> = {
  SignIn: {
    path: 'sign-in',
    screen: onDemand(() => import('../../screens/auth/SignInScreen')),
    audience: 'signedOut',
  },
  RequestCode: {
    path: 'sign-in/:purpose(create|link|reset)',
    screen: onDemand(() => import('../../screens/auth/RequestCodeScreen')),
    audience: 'signedOut',
  },
  ChangePassword: {
    path: 'settings/password',
    screen: onDemand(() => import('../../screens/settings/ChangePasswordScreen')),
    isPanel: true,
  },
  Devices: {
    path: 'settings/devices',
    screen: onDemand(() => import('../../screens/settings/DevicesScreen')),
    isPanel: true,
  },
};
