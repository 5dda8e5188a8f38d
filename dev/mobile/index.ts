import type { LoginRequest } from '@fourmost/core';
import { createServices } from '@fourmost/mobile/services/createServices';
import { startApp } from '@fourmost/mobile/startApp';
import { createElement } from 'react';
import { createSandboxBilling } from '../billing/sandboxBilling';
import { SandboxSheet } from '../billing/SandboxSheet';
import { TEST_LOGINS } from '../logins';
import { connectSampleMailbox } from './connectSampleMailbox';
import { saveDemoKey, withDemoKeys } from './demoAi';
import { FakePush } from './FakePush';
import { SERVER_URL } from './serverUrl';

const real = createServices(SERVER_URL);

const fakePush = new FakePush();
// For the browser's console and the tests: `fakePush.tapNext()`.
Object.assign(globalThis, { fakePush });

/** The Pro test login arrives with what only a device can hold. */
async function login(request: LoginRequest) {
  const { token, user } = await real.auth.login(request);
  if (user.email === TEST_LOGINS.pro.email && user.isPro) {
    real.api.authorize(token);
    await saveDemoKey(real, user);
    await connectSampleMailbox(real, user);
  }
  return { token, user };
}

startApp(
  {
    ...real,
    auth: { ...real.auth, login },
    billing: createSandboxBilling(real),
    connectAi: withDemoKeys(real.connectAi),
    push: real.push ?? fakePush,
    offeredLogins: Object.values(TEST_LOGINS),
  },
  createElement(SandboxSheet),
);
