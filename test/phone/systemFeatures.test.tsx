import { addDays, dayOf } from '@fourmost/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking, PermissionsAndroid, Platform, RefreshControl } from 'react-native';
import PagerView from 'react-native-pager-view';
import { storeBilling } from '../../apps/mobile/modules/store-billing';
import { createInbox } from '../../apps/mobile/services/inbox/inbox';
import { saveDemoKey } from '../../dev/mobile/demoAi';
import { daysOld } from '../browser/assistant';
import { tasksIn } from '../browser/matrix';
import { FAKE_TRANSCRIPT, fakeAiClient } from '../fakes/ai';
import { tap } from './gestures';
import { receiveLink } from './links';
import { createPhone, renderApp } from './renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_: string, text: string) => `digest-of-${text}`,
}));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const setAppState = (state: 'active' | 'background') =>
  act(async () => {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    for (const [event, listener] of [...calls]) if (event === 'change') listener(state);
  });

test('a review follows a swipe of the native pager', async () => {
  const intents = [...tasksIn('DO_NOW', 1, daysOld(10)), ...tasksIn('PLAN', 1, daysOld(10))];
  await renderApp({ intents });
  await tap('Review 2 older tasks');
  await tap('Keep, DO_NOW 1');
  expect(screen.queryByRole('button', { name: 'Keep, PLAN 1' })).toBeNull();

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });
  await tap('Keep, PLAN 1');
  await tap('Finish');
  expect(screen.getByText('2 tasks handled')).toBeOnTheScreen();
});

test('voice leads to the system settings, and never sends a recording that was cut off', async () => {
  let isAllowed = false;
  const recording = { file: { size: 1 }, discard: jest.fn() } as any;
  const recorder = { start: async () => {}, stop: async () => recording, level: () => 0.5 };
  const permission = async () => isAllowed;
  const phone = await createPhone({ pro: true });
  phone.services.connectAi = async (key) => fakeAiClient(key);
  phone.services.loadMicrophone = async () => ({
    requestPermission: permission,
    hasPermission: permission,
    useRecorder: () => recorder,
  });
  await saveDemoKey(phone.services, phone.account.user);
  await phone.launch('fourmost://voice');

  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  isAllowed = true;
  await setAppState('active');
  await tap('Hold to record');
  await setAppState('background');
  await screen.findByText('Your recording is kept');
  expect(recording.discard).not.toHaveBeenCalled();

  await tap('Send');
  await screen.findByDisplayValue(FAKE_TRANSCRIPT);
  expect(recording.discard).toHaveBeenCalledTimes(1);
  await tap('Approve, Call Anna on 040 123 4567');
  await waitFor(async () => expect(await phone.onServer('/tasks')).toHaveLength(1));
});

test('an answer can be reported to the support address that the build is given', async () => {
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@fourmost.test';
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const phone = await createPhone({ intents: tasksIn('DO_NOW', 1) });
  phone.services.connectAi = async (key) => fakeAiClient(key);
  await saveDemoKey(phone.services, phone.account.user);
  await phone.launch('fourmost://assistant');
  await tap('Plan my day');
  await tap('Report this answer');

  const [link] = jest.mocked(Linking.openURL).mock.lastCall!;
  expect(decodeURIComponent(link)).toMatch(
    /^mailto:support@fourmost\.test\?subject=.+&body=> Nothing has a hard date today\..* DO_NOW 1: /,
  );
});

test('a build without the billing module starts, and says where Pro is sold', async () => {
  expect(storeBilling).toBeNull();
  await renderApp();
  await tap('CRM', 'tab');

  await screen.findByText(/^Subscribe in the Fourmost app/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

const accountEmail = 'aino@gmail.example';
const today = dayOf(Date.now());

const REPLIES = {
  '/mailbox/authorize': { url: 'https://consent.example/', state: 'app.1' },
  '/mailbox/exchange': {
    provider: 'GOOGLE',
    accountEmail,
    scopes: ['mail', 'calendar'],
    accessToken: 'access',
    refreshToken: 'refresh',
    expiresInSeconds: 3599,
  },
  '/mailbox/mail': [],
  '/mailbox/events': [],
};

/** The account's calendar and a one-day event, as each system reports them. */
const SYSTEM = Platform.select({
  android: {
    calendar: { title: 'Events', source: { name: 'Aino@gmail.example' } },
    day: { startDate: `${today}T00:00:00.000Z`, endDate: `${addDays(today, 1)}T00:00:00.000Z` },
  },
  default: {
    calendar: { title: accountEmail, source: { name: 'Gmail' } },
    day: { startDate: `${today}T00:00:00`, endDate: `${today}T23:59:59` },
  },
});

/** What the user says to each of the system's prompts, in turn. */
function answerCalendarPrompts(...answers: boolean[]) {
  let granted = false;
  const ask = () => (granted = answers.shift()!);
  const iosAnswer = async (isGranted: boolean) =>
    ({ granted: isGranted, canAskAgain: true }) as any;
  jest.mocked(Calendar.getCalendarPermissions).mockImplementation(() => iosAnswer(granted));
  jest.mocked(Calendar.requestCalendarPermissions).mockImplementation(() => iosAnswer(ask()));
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => granted);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async () => (ask() ? 'granted' : 'denied'));
}

test('connects through the sign-in sheet, and reads the account’s events from the phone once allowed', async () => {
  answerCalendarPrompts(false, true);
  const unrelated = { title: 'Family', source: { name: 'iCloud' } };
  jest.mocked(Calendar.getCalendars).mockResolvedValue([unrelated, SYSTEM.calendar] as any);
  jest.mocked(Calendar.listEvents).mockResolvedValue([
    { title: 'Trade fair', allDay: true, ...SYSTEM.day },
    { title: 'Called off', allDay: true, ...SYSTEM.day, status: 'canceled' },
  ] as any);
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: 'cancel' } as any)
    .mockResolvedValueOnce({ type: 'success', url: 'fourmost://mailbox/return#state=app.2&code=c' })
    .mockResolvedValueOnce({
      type: 'success',
      url: 'fourmost://mailbox/return#state=app.1&code=c',
    });
  const sent: Record<string, any> = {};
  const api = { request: async ({ url, data }: any) => ((sent[url] = data), REPLIES[url]) };
  await renderApp({
    pro: true,
    link: 'fourmost://inbox',
    services: { inbox: createInbox(api as any) },
  });
  const connect = () => tap('Connect account').then(() => tap(/^Google, /));

  await connect();
  await screen.findByText('Sign-in was cancelled. Nothing was connected.');
  await connect();
  await screen.findByText('The sign-in is no longer valid. Start it again.');
  expect(sent['/mailbox/exchange']).toBeUndefined();
  await tap('Close');
  await connect();

  await screen.findByText('No events');
  expect(Calendar.getCalendars).not.toHaveBeenCalled();

  await receiveLink('fourmost://settings/accounts');
  await tap(/^This phone’s calendars, Allow reading/);
  await screen.findByText(/^Events are read from the phone/);
  await tap('Back');
  delete sent['/mailbox/events'];
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByRole('link', { name: /^Trade fair, All day/ });
  expect(screen.getAllByRole('radio', { name: /, 1 event$/ })).toHaveLength(1);
  expect(screen.getAllByRole('radio', { name: /, 0 events$/ })).toHaveLength(6);
  expect(jest.mocked(Calendar.listEvents).mock.lastCall![0]).toEqual([SYSTEM.calendar]);
  expect(sent['/mailbox/events']).toBeUndefined();
  expect(sent['/mailbox/authorize']).toMatchObject({
    returnTo: 'app',
    codeChallenge: `digest-of-${sent['/mailbox/exchange'].codeVerifier}`,
  });
  expect(jest.mocked(openAuthSessionAsync).mock.lastCall!.slice(0, 2)).toEqual([
    'https://consent.example/',
    'fourmost://mailbox/return',
  ]);
});
